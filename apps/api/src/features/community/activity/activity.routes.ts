import {
  activityPageSchema,
  markActivityReadSchema,
  pageQuerySchema,
  unreadCountSchema,
} from '@plotling/contract';
import type { RouteModule } from '../../../http/route-module';
import { listActivities, markActivitiesRead } from './activity.service';

export const registerActivityRoutes: RouteModule = (router, context) => {
  router.get(
    '/activity',
    { schema: { querystring: pageQuerySchema, response: { 200: activityPageSchema } } },
    (request) => listActivities(context, request.actor, request.query),
  );

  router.post(
    '/activity/read',
    { schema: { body: markActivityReadSchema, response: { 200: unreadCountSchema } } },
    (request) => markActivitiesRead(context, request.actor, request.body.until),
  );
};
