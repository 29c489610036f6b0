import {
  createPageSchema,
  positionSchema,
  searchQuerySchema,
  townSchema,
} from '@plotling/contract';
import type { RouteModule } from '../../../http/route-module';
import { loadTownIndex } from './town-index';
import { getNearestTown, searchTowns } from './town.service';

export const registerTownRoutes: RouteModule = async (router) => {
  // Parsing the index blocks the event loop, so it happens before the first request.
  await loadTownIndex();

  router.get(
    '/towns',
    { schema: { querystring: searchQuerySchema, response: { 200: createPageSchema(townSchema) } } },
    (request) => searchTowns(request.query.q, request.actor.language),
  );

  // A POST, so that the exact position stays out of URLs and access logs.
  router.post(
    '/towns/nearest',
    { schema: { body: positionSchema, response: { 200: townSchema } } },
    (request) => getNearestTown(request.body, request.actor.language),
  );
};
