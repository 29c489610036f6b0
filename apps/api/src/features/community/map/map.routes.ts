import {
  createPageSchema,
  mapConfigSchema,
  mapPageSchema,
  mapQuerySchema,
  pinPreviewQuerySchema,
  pinPreviewSchema,
} from '@plotling/contract';
import type { RouteModule } from '../../../http/route-module';
import { getMapPage, listPinPreviews } from './map.queries';

export const registerMapRoutes: RouteModule = (router, context) => {
  router.get(
    '/map',
    { schema: { querystring: mapQuerySchema, response: { 200: mapPageSchema } } },
    (request) => getMapPage(context, request.actor, request.query),
  );

  const previewResponse = { 200: createPageSchema(pinPreviewSchema) };
  router.get(
    '/map/previews',
    { schema: { querystring: pinPreviewQuerySchema, response: previewResponse } },
    (request) => listPinPreviews(context, request.actor, request.query),
  );

  router.get('/map/config', { schema: { response: { 200: mapConfigSchema } } }, () => ({
    mapboxToken: context.settings.MAPBOX_TOKEN ?? null,
  }));
};
