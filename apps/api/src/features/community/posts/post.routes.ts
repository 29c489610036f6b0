import {
  createPageSchema,
  createPostSchema,
  idParamsSchema,
  noContentSchema,
  pageQuerySchema,
  postQuerySchema,
  postSchema,
  updatePostSchema,
} from '@plotling/contract';
import { createRecordId } from '../../../http/record-id';
import type { RouteModule } from '../../../http/route-module';
import { getPost, listFeed, listGardenPosts } from './post.queries';
import { createPost, deletePost, updatePost } from './post.service';

export const registerPostRoutes: RouteModule = (router, context) => {
  const params = idParamsSchema;
  const response = { 200: postSchema };
  const pageResponse = { 200: createPageSchema(postSchema) };

  router.get(
    '/feed',
    { schema: { querystring: pageQuerySchema, response: pageResponse } },
    (request) => listFeed(context, request.actor, request.query),
  );

  router.get(
    '/posts',
    { schema: { querystring: postQuerySchema, response: pageResponse } },
    (request) => listGardenPosts(context, request.actor, request.query),
  );

  router.post('/posts', { schema: { body: createPostSchema, response } }, (request) =>
    createPost(context, request.actor, createRecordId(request), request.body),
  );

  router.get('/posts/:id', { schema: { params, response } }, (request) =>
    getPost(context, request.actor, request.params.id),
  );

  router.patch('/posts/:id', { schema: { params, body: updatePostSchema, response } }, (request) =>
    updatePost(context, request.actor, request.params.id, request.body),
  );

  router.delete(
    '/posts/:id',
    { schema: { params, response: { 204: noContentSchema } } },
    async (request, reply) => {
      await deletePost(context, request.actor, request.params.id);
      return reply.status(204).send();
    },
  );
};
