import {
  bulkPageQuerySchema,
  createPageSchema,
  idParamsSchema,
  noContentSchema,
  photoReferenceSchema,
  photoSchema,
} from '@plotling/contract';
import type { RouteModule } from '../../../http/route-module';
import { addPlantPhoto, listPlantPhotos, removePlantPhoto } from './plant-photo.service';

export const registerPlantPhotoRoutes: RouteModule = (router, context) => {
  const linkSchema = {
    params: idParamsSchema.extend(photoReferenceSchema.shape),
    response: { 204: noContentSchema },
  };

  router.get(
    '/plants/:id/photos',
    {
      schema: {
        params: idParamsSchema,
        querystring: bulkPageQuerySchema,
        response: { 200: createPageSchema(photoSchema) },
      },
    },
    (request) => listPlantPhotos(context, request.actor, request.params.id, request.query),
  );

  router.put('/plants/:id/photos/:photoId', { schema: linkSchema }, async (request, reply) => {
    await addPlantPhoto(context, request.actor, request.params.id, request.params.photoId);
    return reply.status(204).send();
  });

  router.delete('/plants/:id/photos/:photoId', { schema: linkSchema }, async (request, reply) => {
    await removePlantPhoto(context, request.actor, request.params.id, request.params.photoId);
    return reply.status(204).send();
  });
};
