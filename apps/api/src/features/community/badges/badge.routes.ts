import { badgeSchema, createPageSchema, noContentSchema } from '@plotling/contract';
import type { RouteModule } from '../../../http/route-module';
import { listUnseenBadges, markBadgeSeen } from './badge.service';

export const registerBadgeRoutes: RouteModule = (router, context) => {
  router.get(
    '/badges/unseen',
    { schema: { response: { 200: createPageSchema(badgeSchema) } } },
    (request) => listUnseenBadges(context, request.actor),
  );

  router.put(
    '/badges/:code/seen',
    { schema: { params: badgeSchema.pick({ code: true }), response: { 204: noContentSchema } } },
    async (request, reply) => {
      await markBadgeSeen(context, request.actor, request.params.code);
      return reply.status(204).send();
    },
  );
};
