import {
  createGardenSchema,
  gardenSchema,
  idParamsSchema,
  updateGardenSchema,
} from '@plotling/contract';
import { createRecordId } from '../../http/record-id';
import type { RouteModule } from '../../http/route-module';
import { createGarden, getOwnGarden, updateGarden } from './garden.service';

export const registerGardenRoutes: RouteModule = (router, context) => {
  const response = { 200: gardenSchema };

  router.post('/gardens', { schema: { body: createGardenSchema, response } }, (request) =>
    createGarden(context, request.actor, createRecordId(request), request.body),
  );

  router.get('/gardens/:id', { schema: { params: idParamsSchema, response } }, (request) =>
    getOwnGarden(context, request.actor, request.params.id),
  );

  router.patch(
    '/gardens/:id',
    { schema: { params: idParamsSchema, body: updateGardenSchema, response } },
    (request) => updateGarden(context, request.actor, request.params.id, request.body),
  );
};
