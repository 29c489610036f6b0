import {
  createAnchoredPageSchema,
  forumReplySchema,
  idParamsSchema,
  noContentSchema,
  anchoredPageQuerySchema,
  replyInputSchema,
} from '@plotling/contract';
import { createRecordId } from '../../../http/record-id';
import type { RouteModule } from '../../../http/route-module';
import { createReply, deleteReply, listReplies, updateReply } from './reply.service';

export const registerReplyRoutes: RouteModule = (router, context) => {
  const params = idParamsSchema;
  const writeSchema = { params, body: replyInputSchema, response: { 200: forumReplySchema } };
  const pageResponse = { 200: createAnchoredPageSchema(forumReplySchema) };

  router.get(
    '/forum/:id/replies',
    { schema: { params, querystring: anchoredPageQuerySchema, response: pageResponse } },
    (request) => listReplies(context, request.actor, request.params.id, request.query),
  );

  router.post('/forum/:id/replies', { schema: writeSchema }, (request) =>
    createReply(context, request.actor, createRecordId(request), {
      ...request.body,
      topicId: request.params.id,
    }),
  );

  router.patch('/forum/replies/:id', { schema: writeSchema }, (request) =>
    updateReply(context, request.actor, request.params.id, request.body),
  );

  router.delete(
    '/forum/replies/:id',
    { schema: { params, response: { 204: noContentSchema } } },
    async (request, reply) => {
      await deleteReply(context, request.actor, request.params.id);
      return reply.status(204).send();
    },
  );
};
