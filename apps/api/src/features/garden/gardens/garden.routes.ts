import {
  createGardenSchema,
  createPageSchema,
  gardenPageSchema,
  gardenQuerySchema,
  gardenSchema,
  gardenSuggestionsSchema,
  idParamsSchema,
  updateGardenSchema,
} from '@plotling/contract';
import { createRecordId } from '../../../http/record-id';
import type { RouteModule } from '../../../http/route-module';
import { searchGardens, suggestGardens } from './garden-discovery.service';
import { getGardenPage } from './garden-page.service';
import { createGarden, updateGarden } from './garden.service';

export const registerGardenRoutes: RouteModule = (router, context) => {
  const response = { 200: gardenSchema };

  router.post('/gardens', { schema: { body: createGardenSchema, response } }, (request) =>
    createGarden(context, request.actor, createRecordId(request), request.body),
  );

  router.get(
    '/gardens',
    {
      schema: {
        querystring: gardenQuerySchema,
        response: { 200: createPageSchema(gardenPageSchema) },
      },
    },
    (request) => searchGardens(context, request.actor, request.query),
  );

  router.get(
    '/gardens/suggestions',
    { schema: { response: { 200: gardenSuggestionsSchema } } },
    (request) => suggestGardens(context, request.actor),
  );

  router.get(
    '/gardens/:id',
    { schema: { params: idParamsSchema, response: { 200: gardenPageSchema } } },
    (request) => getGardenPage(context, request.actor, request.params.id),
  );

  router.patch(
    '/gardens/:id',
    { schema: { params: idParamsSchema, body: updateGardenSchema, response } },
    (request) => updateGarden(context, request.actor, request.params.id, request.body),
  );
};
