import {
  createIdentificationSchema,
  frameAnalysisSchema,
  identificationSchema,
  identifySchema,
} from '@plotling/contract';
import { addCloseSignal } from '../../../http/close-signal';
import { createRecordId } from '../../../http/record-id';
import type { RouteModule } from '../../../http/route-module';
import { analyzeFrame } from './frame.service';
import { createIdentification } from './identification.service';

export const registerIdentificationRoutes: RouteModule = (router, context) => {
  router.post(
    '/identify',
    { schema: { body: createIdentificationSchema, response: { 200: identificationSchema } } },
    (request, reply) =>
      createIdentification(
        addCloseSignal(context, reply),
        request.actor,
        createRecordId(request),
        request.body,
      ),
  );

  router.post(
    '/identify/frame',
    { schema: { body: identifySchema, response: { 200: frameAnalysisSchema } } },
    (request, reply) =>
      analyzeFrame(addCloseSignal(context, reply), request.actor, request.body.photoId),
  );
};
