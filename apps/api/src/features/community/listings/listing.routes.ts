import {
  createListingSchema,
  createPageSchema,
  idParamsSchema,
  listingSchema,
  nearbyQuerySchema,
  noContentSchema,
  pageQuerySchema,
  updateListingSchema,
} from '@plotling/contract';
import { createRecordId } from '../../../http/record-id';
import type { RouteModule } from '../../../http/route-module';
import {
  createListing,
  deleteListing,
  getListing,
  listOwnListings,
  renewListing,
  updateListing,
} from './listing.service';
import { listNearbyListings } from './nearby.queries';

export const registerListingRoutes: RouteModule = (router, context) => {
  const params = idParamsSchema;
  const response = { 200: listingSchema };
  const pageResponse = { 200: createPageSchema(listingSchema) };

  router.get(
    '/listings',
    { schema: { querystring: nearbyQuerySchema, response: pageResponse } },
    (request) => listNearbyListings(context, request.actor, request.query),
  );

  router.get(
    '/me/listings',
    { schema: { querystring: pageQuerySchema, response: pageResponse } },
    (request) => listOwnListings(context, request.actor, request.query),
  );

  router.post('/listings', { schema: { body: createListingSchema, response } }, (request) =>
    createListing(context, request.actor, createRecordId(request), request.body),
  );

  router.get('/listings/:id', { schema: { params, response } }, (request) =>
    getListing(context, request.actor, request.params.id),
  );

  router.patch(
    '/listings/:id',
    { schema: { params, body: updateListingSchema, response } },
    (request) => updateListing(context, request.actor, request.params.id, request.body),
  );

  router.post('/listings/:id/renew', { schema: { params, response } }, (request) =>
    renewListing(context, request.actor, request.params.id),
  );

  router.delete(
    '/listings/:id',
    { schema: { params, response: { 204: noContentSchema } } },
    async (request, reply) => {
      await deleteListing(context, request.actor, request.params.id);
      return reply.status(204).send();
    },
  );
};
