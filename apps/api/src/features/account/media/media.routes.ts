import multipart from '@fastify/multipart';
import {
  idParamsSchema,
  LIMITS,
  photoSchema,
  storageUsageSchema,
  updatePhotoSchema,
  uploadPhotoFieldsSchema,
} from '@plotling/contract';
import { z } from 'zod';
import { addCloseSignal } from '../../../http/close-signal';
import { createMultipartParser } from '../../../http/multipart-body';
import { createRecordId } from '../../../http/record-id';
import type { RouteModule } from '../../../http/route-module';
import { signedQuerySchema } from './media-links';
import { PHOTO_VARIANTS } from './photo-files';
import { openSignedPhoto, updatePhoto, uploadPhoto } from './photo.service';
import { getStorageUsage } from './storage-usage.service';

const uploadSchema = uploadPhotoFieldsSchema.extend({
  file: z.custom<Buffer>((value) => Buffer.isBuffer(value), 'expected a multipart file'),
});
const fileParamsSchema = idParamsSchema.extend({ variant: z.enum(PHOTO_VARIANTS) });

export const registerMediaRoutes: RouteModule = async (router, context) => {
  const response = { 200: photoSchema };
  await router.register(multipart, {
    limits: { fileSize: LIMITS.photoBytes, files: 1, fields: 5, fieldSize: 200 },
  });

  router.post(
    '/media',
    {
      preValidation: createMultipartParser(context),
      schema: { consumes: ['multipart/form-data'], body: uploadSchema, response },
    },
    (request, reply) =>
      uploadPhoto(
        addCloseSignal(context, reply),
        request.actor,
        createRecordId(request),
        request.body,
      ),
  );

  router.get('/me/storage', { schema: { response: { 200: storageUsageSchema } } }, (request) =>
    getStorageUsage(context, request.actor.userId),
  );

  router.patch(
    '/media/:id',
    { schema: { params: idParamsSchema, body: updatePhotoSchema, response } },
    (request) => updatePhoto(context, request.actor, request.params.id, request.body),
  );

  router.get(
    '/media/:id/:variant',
    { schema: { security: [], params: fileParamsSchema, querystring: signedQuerySchema } },
    async (request, reply) => {
      const stream = await openSignedPhoto(context, request.params, request.query);
      return reply.type('image/jpeg').header('cache-control', 'private, max-age=3600').send(stream);
    },
  );
};
