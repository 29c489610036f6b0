import { frameAnalysisSchema, identificationSchema, identifySchema } from '@plotling/contract';
import { createRecordId } from '../../../http/record-id';
import type { RouteModule } from '../../../http/route-module';
import { analyzeFrame } from './frame.service';
import { createIdentification } from './identification.service';

export const registerIdentificationRoutes: RouteModule = (router, context) => {
  router.post(
    '/identify',
    { schema: { body: identifySchema, response: { 200: identificationSchema } } },
    (request) =>
      createIdentification(context, request.actor, createRecordId(request), request.body.photoId),
  );

  router.post(
    '/identify/frame',
    { schema: { body: identifySchema, response: { 200: frameAnalysisSchema } } },
    (request) => analyzeFrame(context, request.actor, request.body.photoId),
  );
};
