import { createPageSchema, searchQuerySchema, townSchema } from '@plotling/contract';
import type { RouteModule } from '../../../http/route-module';
import { loadTownIndex, searchTowns } from './town.service';

export const registerTownRoutes: RouteModule = async (router) => {
  // Parsing the index blocks the event loop, so it happens before the first request.
  await loadTownIndex();

  router.get(
    '/towns',
    { schema: { querystring: searchQuerySchema, response: { 200: createPageSchema(townSchema) } } },
    (request) => searchTowns(request.query.q, request.actor.language),
  );
};
