import {
  agendaOverviewSchema,
  calendarDaySchema,
  createPageSchema,
  projectionQuerySchema,
  remindersSchema,
  repeatProjectionSchema,
  wateringProjectionSchema,
} from '@plotling/contract';
import type { RouteModule } from '../../../http/route-module';
import { requireGardenId } from '../../access/garden-access';
import { getGardenDay } from './garden-day';
import { listWateringProjections } from './projection.service';
import { getReminders } from './reminder.service';
import { listCalendarDays } from './calendar.service';
import { listRepeatProjections } from './repeat.service';

export const registerAgendaRoutes: RouteModule = (router, context) => {
  router.get('/agenda', { schema: { response: { 200: agendaOverviewSchema } } }, (request) =>
    getGardenDay(context, requireGardenId(request.actor)),
  );

  router.get(
    '/agenda/projections',
    {
      schema: {
        querystring: projectionQuerySchema,
        response: { 200: createPageSchema(wateringProjectionSchema) },
      },
    },
    (request) => listWateringProjections(context, request.actor, request.query),
  );

  router.get(
    '/agenda/repeats',
    {
      schema: {
        querystring: projectionQuerySchema,
        response: { 200: createPageSchema(repeatProjectionSchema) },
      },
    },
    (request) => listRepeatProjections(context, request.actor, request.query),
  );

  router.get(
    '/agenda/calendar',
    {
      schema: {
        querystring: projectionQuerySchema,
        response: { 200: createPageSchema(calendarDaySchema) },
      },
    },
    (request) => listCalendarDays(context, request.actor, request.query),
  );

  router.get('/agenda/reminders', { schema: { response: { 200: remindersSchema } } }, (request) =>
    getReminders(context, request.actor),
  );
};
