import { idParamsSchema, soilMoistureSchema, wateringSavingsSchema } from '@plotling/contract';
import type { RouteModule } from '../../../http/route-module';
import { getSoilMoisture, getWateringSavings } from './soil.service';

export const registerSoilRoutes: RouteModule = (router, context) => {
  router.get(
    '/plants/:id/moisture',
    { schema: { params: idParamsSchema, response: { 200: soilMoistureSchema } } },
    (request) => getSoilMoisture(context, request.actor, request.params.id),
  );

  router.get(
    '/agenda/savings',
    { schema: { response: { 200: wateringSavingsSchema } } },
    (request) => getWateringSavings(context, request.actor),
  );
};
