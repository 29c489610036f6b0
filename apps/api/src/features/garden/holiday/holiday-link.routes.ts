import { holidayDatesSchema, holidayLinkStatusSchema, noContentSchema } from '@plotling/contract';
import type { RouteModule } from '../../../http/route-module';
import { getHolidayLinkStatus, revokeHolidayLink, saveHolidayLink } from './holiday-link.service';

export const registerHolidayLinkRoutes: RouteModule = (router, context) => {
  const response = { 200: holidayLinkStatusSchema };

  router.get('/holiday-link', { schema: { response } }, (request) =>
    getHolidayLinkStatus(context, request.actor),
  );

  router.put('/holiday-link', { schema: { body: holidayDatesSchema, response } }, (request) =>
    saveHolidayLink(context, request.actor, request.body),
  );

  router.delete(
    '/holiday-link',
    { schema: { response: { 204: noContentSchema } } },
    async (request, reply) => {
      await revokeHolidayLink(context, request.actor);
      return reply.status(204).send();
    },
  );
};
