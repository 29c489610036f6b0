import {
  authorSchema,
  createPageSchema,
  noContentSchema,
  pageQuerySchema,
  userIdParamsSchema,
} from '@plotling/contract';
import type { RouteModule } from '../../../http/route-module';
import { blockUser, listBlockedUsers, unblockUser } from './block.service';

export const registerBlockRoutes: RouteModule = (router, context) => {
  const schema = { params: userIdParamsSchema, response: { 204: noContentSchema } };

  router.get(
    '/blocks',
    { schema: { querystring: pageQuerySchema, response: { 200: createPageSchema(authorSchema) } } },
    (request) => listBlockedUsers(context, request.actor, request.query),
  );

  router.put('/blocks/:userId', { schema }, async (request, reply) => {
    await blockUser(context, request.actor, request.params.userId);
    return reply.status(204).send();
  });

  router.delete('/blocks/:userId', { schema }, async (request, reply) => {
    await unblockUser(context, request.actor, request.params.userId);
    return reply.status(204).send();
  });
};
