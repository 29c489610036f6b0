import {
  bulkPageQuerySchema,
  changesQuerySchema,
  createListChangesSchema,
  createPageSchema,
  createPlantBatchSchema,
  createPlantSchema,
  idParamsSchema,
  noContentSchema,
  pageQuerySchema,
  plantSchema,
  taskSchema,
  updatePlantSchema,
} from '@plotling/contract';
import { createRecordId } from '../../../http/record-id';
import type { RouteModule } from '../../../http/route-module';
import { getPlant, listPlantChanges, listPlantHistory, listPlants } from './plant-list.service';
import { createPlant, createPlantBatch, deletePlant, updatePlant } from './plant.service';

export const registerPlantRoutes: RouteModule = (router, context) => {
  const params = idParamsSchema;
  const response = { 200: plantSchema };
  const pageResponse = { 200: createPageSchema(plantSchema) };
  const emptyResponse = { 204: noContentSchema };

  router.get(
    '/plants',
    { schema: { querystring: bulkPageQuerySchema, response: pageResponse } },
    (request) => listPlants(context, request.actor, request.query),
  );

  router.get(
    '/plants/changes',
    {
      schema: {
        querystring: changesQuerySchema,
        response: { 200: createListChangesSchema(plantSchema) },
      },
    },
    (request) => listPlantChanges(context, request.actor, request.query),
  );

  router.post('/plants', { schema: { body: createPlantSchema, response } }, (request) =>
    createPlant(context, request.actor, createRecordId(request), request.body),
  );

  router.post(
    '/plants/batch',
    { schema: { body: createPlantBatchSchema, response: pageResponse } },
    (request) =>
      createPlantBatch(context, request.actor, createRecordId(request), request.body.plants),
  );

  router.get('/plants/:id', { schema: { params, response } }, (request) =>
    getPlant(context, request.actor, request.params.id),
  );

  router.patch(
    '/plants/:id',
    { schema: { params, body: updatePlantSchema, response } },
    (request) => updatePlant(context, request.actor, request.params.id, request.body),
  );

  router.delete(
    '/plants/:id',
    { schema: { params, response: emptyResponse } },
    async (request, reply) => {
      await deletePlant(context, request.actor, request.params.id);
      return reply.status(204).send();
    },
  );

  router.get(
    '/plants/:id/history',
    {
      schema: {
        params,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(taskSchema) },
      },
    },
    (request) => listPlantHistory(context, request.actor, request.params.id, request.query),
  );
};
