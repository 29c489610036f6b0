import {
  idParamsSchema,
  logWateringsSchema,
  noContentSchema,
  updateWateringSchema,
} from '@plotling/contract';
import type { RouteModule } from '../../../http/route-module';
import { correctWatering, logWaterings } from './watering-log.service';

/** `:id` is a done `water` task, as `GET /plants/:id/history` lists it. */
export const registerWateringLogRoutes: RouteModule = (router, context) => {
  const params = idParamsSchema;
  const response = { 204: noContentSchema };

  router.post(
    '/waterings',
    { schema: { body: logWateringsSchema, response } },
    async (request, reply) => {
      await logWaterings(context, request.actor, request.body);
      return reply.status(204).send();
    },
  );

  router.patch(
    '/waterings/:id',
    { schema: { params, body: updateWateringSchema, response } },
    async (request, reply) => {
      await correctWatering(context, request.actor, request.params.id, request.body.wateredOn);
      return reply.status(204).send();
    },
  );

  router.delete('/waterings/:id', { schema: { params, response } }, async (request, reply) => {
    await correctWatering(context, request.actor, request.params.id, null);
    return reply.status(204).send();
  });
};
