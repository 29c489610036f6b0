import { noContentSchema, revocationSchema } from '@plotling/contract';
import type { RouteModule } from '../../../http/route-module';
import { revokeOtherSessions, revokeSession, revokeSessionByHash } from './session.service';

export const registerSessionRoutes: RouteModule = (router, context) => {
  const response = { 204: noContentSchema };

  router.post('/auth/logout', { schema: { response } }, async (request, reply) => {
    await revokeSession(context, request.actor.sessionId);
    return reply.status(204).send();
  });

  // For a phone that signed out offline, and has kept only its token's hash.
  router.post(
    '/auth/revocations',
    { schema: { security: [], body: revocationSchema, response } },
    async (request, reply) => {
      await revokeSessionByHash(context, request.body.tokenHash);
      return reply.status(204).send();
    },
  );

  router.delete('/me/other-sessions', { schema: { response } }, async (request, reply) => {
    await revokeOtherSessions(context, request.actor);
    return reply.status(204).send();
  });
};
