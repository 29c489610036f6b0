import {
  createPageSchema,
  searchQuerySchema,
  speciesMatchSchema,
  speciesSchema,
} from '@plotling/contract';
import { z } from 'zod';
import type { RouteModule } from '../../../http/route-module';
import { getSpecies, searchSpecies } from './species.service';

export const registerSpeciesRoutes: RouteModule = (router, context) => {
  router.get(
    '/species',
    {
      schema: {
        querystring: searchQuerySchema,
        response: { 200: createPageSchema(speciesMatchSchema) },
      },
    },
    (request) => searchSpecies(context, request.actor, request.query.q),
  );

  router.get(
    '/species/:name',
    { schema: { params: z.object({ name: z.string() }), response: { 200: speciesSchema } } },
    (request) => getSpecies(context, request.actor, request.params.name),
  );
};
