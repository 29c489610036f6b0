import {
  createPageSchema,
  gardenPageSchema,
  gardenQuerySchema,
  gardenSuggestionsSchema,
  idParamsSchema,
} from '@plotling/contract';
import type { RouteModule } from '../../../http/route-module';
import { searchGardens, suggestGardens } from './garden-discovery.queries';
import { getGardenPage } from './garden-page.queries';

export const registerGardenPageRoutes: RouteModule = (router, context) => {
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
};
