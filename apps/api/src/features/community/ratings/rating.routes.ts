import {
  gardenIdParamsSchema,
  gardenPageSchema,
  noContentSchema,
  ratingInputSchema,
} from '@plotling/contract';
import type { RouteModule } from '../../../http/route-module';
import { deleteRating, rateGarden } from './rating.service';

export const registerRatingRoutes: RouteModule = (router, context) => {
  const params = gardenIdParamsSchema;

  router.put(
    '/ratings/:gardenId',
    { schema: { params, body: ratingInputSchema, response: { 200: gardenPageSchema } } },
    (request) => rateGarden(context, request.actor, request.params.gardenId, request.body.stars),
  );

  router.delete(
    '/ratings/:gardenId',
    { schema: { params, response: { 204: noContentSchema } } },
    async (request, reply) => {
      await deleteRating(context, request.actor, request.params.gardenId);
      return reply.status(204).send();
    },
  );
};
