import {
  commentQuerySchema,
  commentSchema,
  createCommentSchema,
  createAnchoredPageSchema,
  idParamsSchema,
  noContentSchema,
  updateCommentSchema,
} from '@plotling/contract';
import { createRecordId } from '../../../http/record-id';
import type { RouteModule } from '../../../http/route-module';
import { createComment, deleteComment, listComments, updateComment } from './comment.service';

export const registerCommentRoutes: RouteModule = (router, context) => {
  const params = idParamsSchema;
  const response = { 200: commentSchema };
  const pageResponse = { 200: createAnchoredPageSchema(commentSchema) };

  router.get(
    '/comments',
    { schema: { querystring: commentQuerySchema, response: pageResponse } },
    (request) => listComments(context, request.actor, request.query),
  );

  router.post('/comments', { schema: { body: createCommentSchema, response } }, (request) =>
    createComment(context, request.actor, createRecordId(request), request.body),
  );

  router.patch(
    '/comments/:id',
    { schema: { params, body: updateCommentSchema, response } },
    (request) => updateComment(context, request.actor, request.params.id, request.body),
  );

  router.delete(
    '/comments/:id',
    { schema: { params, response: { 204: noContentSchema } } },
    async (request, reply) => {
      await deleteComment(context, request.actor, request.params.id);
      return reply.status(204).send();
    },
  );
};
