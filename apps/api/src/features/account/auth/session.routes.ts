import { noContentSchema } from '@plotling/contract';
import type { RouteModule } from '../../../http/route-module';
import { revokeSession } from './session.service';

export const registerSessionRoutes: RouteModule = (router, context) => {
  router.post(
    '/auth/logout',
    { schema: { response: { 204: noContentSchema } } },
    async (request, reply) => {
      await revokeSession(context, request.actor.sessionId);
      return reply.status(204).send();
    },
  );
};
