import {
  createGardenSchema,
  gardenSchema,
  idParamsSchema,
  updateGardenSchema,
} from '@plotling/contract';
import { createRecordId } from '../../../http/record-id';
import type { RouteModule } from '../../../http/route-module';
import { createGardenWithPage, updateGardenWithPage } from './sharing.service';

/** Saving a garden changes what others see of it, and replies with its page. */
export const registerGardenSharingRoutes: RouteModule = (router, context) => {
  const response = { 200: gardenSchema };

  router.post('/gardens', { schema: { body: createGardenSchema, response } }, (request) =>
    createGardenWithPage(context, request.actor, createRecordId(request), request.body),
  );

  router.patch(
    '/gardens/:id',
    { schema: { params: idParamsSchema, body: updateGardenSchema, response } },
    (request) => updateGardenWithPage(context, request.actor, request.params.id, request.body),
  );
};
