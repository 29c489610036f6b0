import {
  createPageSchema,
  createReelSchema,
  idParamsSchema,
  noContentSchema,
  pageQuerySchema,
  postSchema,
  reelSchema,
  studioPhotoQuerySchema,
  studioPhotoSchema,
  studioPlantSchema,
  createReelPostSchema,
  updateReelSchema,
} from '@plotling/contract';
import { createRecordId } from '../../../http/record-id';
import type { RouteModule } from '../../../http/route-module';
import {
  changeReelMood,
  createReel,
  deleteReel,
  getReel,
  listReels,
  postReel,
  retryReel,
} from './reel.service';
import { listGardenPhotos, listPhotographedPlants } from './studio-photo.service';

export const registerReelRoutes: RouteModule = (router, context) => {
  const params = idParamsSchema;
  const response = { 200: reelSchema };

  router.get(
    '/reels',
    { schema: { querystring: pageQuerySchema, response: { 200: createPageSchema(reelSchema) } } },
    (request) => listReels(context, request.actor, request.query),
  );

  router.get(
    '/reels/photos',
    {
      schema: {
        querystring: studioPhotoQuerySchema,
        response: { 200: createPageSchema(studioPhotoSchema) },
      },
    },
    (request) => listGardenPhotos(context, request.actor, request.query),
  );

  router.get(
    '/reels/plants',
    { schema: { response: { 200: createPageSchema(studioPlantSchema) } } },
    (request) => listPhotographedPlants(context, request.actor),
  );

  router.post('/reels', { schema: { body: createReelSchema, response } }, (request) =>
    createReel(context, request.actor, createRecordId(request), request.body),
  );

  router.get('/reels/:id', { schema: { params, response } }, (request) =>
    getReel(context, request.actor, request.params.id),
  );

  router.patch('/reels/:id', { schema: { params, body: updateReelSchema, response } }, (request) =>
    changeReelMood(context, request.actor, request.params.id, request.body.mood),
  );

  router.post('/reels/:id/retry', { schema: { params, response } }, (request) =>
    retryReel(context, request.actor, request.params.id),
  );

  router.post(
    '/reels/:id/posts',
    { schema: { params, body: createReelPostSchema, response: { 200: postSchema } } },
    (request) => {
      const post = { ...request.body, id: createRecordId(request) };
      return postReel(context, request.actor, request.params.id, post);
    },
  );

  router.delete(
    '/reels/:id',
    { schema: { params, response: { 204: noContentSchema } } },
    async (request, reply) => {
      await deleteReel(context, request.actor, request.params.id);
      return reply.status(204).send();
    },
  );
};
