import {
  careProfileSchema,
  careSheetListItemSchema,
  careSheetListQuerySchema,
  createPageSchema,
  createSnapshotReplySchema,
  idParamsSchema,
  sharedCareProfileSchema,
  snapshotQuerySchema,
} from '@plotling/contract';
import { z } from 'zod';
import type { RouteModule } from '../../../http/route-module';
import {
  browseCareSheets,
  getPlantCare,
  getSpeciesCare,
  listOwnCareProfiles,
} from './care.service';

export const registerCareRoutes: RouteModule = (router, context) => {
  router.get(
    '/care-sheets',
    {
      schema: {
        querystring: careSheetListQuerySchema,
        response: { 200: createPageSchema(careSheetListItemSchema) },
      },
    },
    (request) => browseCareSheets(context, request.actor, request.query),
  );

  router.get(
    '/species/:name/care',
    { schema: { params: z.object({ name: z.string() }), response: { 200: careProfileSchema } } },
    (request) => getSpeciesCare(context, request.actor, request.params.name),
  );

  router.get(
    '/plants/:id/care',
    { schema: { params: idParamsSchema, response: { 200: careProfileSchema } } },
    (request) => getPlantCare(context, request.actor, request.params.id),
  );

  router.get(
    '/care-profiles',
    {
      schema: {
        querystring: snapshotQuerySchema,
        response: { 200: createSnapshotReplySchema(sharedCareProfileSchema) },
      },
    },
    (request) => listOwnCareProfiles(context, request.actor, request.query),
  );
};
