import {
  carePlanSchema,
  frostDatesSchema,
  gardenCareSettingsSchema,
  idParamsSchema,
  monthJobsSchema,
  noContentSchema,
  updateCarePlanSchema,
  updateGardenCareSchema,
} from '@plotling/contract';
import type { RouteModule } from '../../../http/route-module';
import {
  getCarePlan,
  getGardenCareSettings,
  skipTask,
  updateCarePlan,
  updateGardenCareSettings,
} from './care-plan.service';
import { getFrostDates } from './garden-climate.service';
import { getMonthJobs } from './month-jobs.service';

export const registerSeasonalCareRoutes: RouteModule = (router, context) => {
  const params = idParamsSchema;
  const planResponse = { 200: carePlanSchema };
  const settingsResponse = { 200: gardenCareSettingsSchema };

  router.get('/plants/:id/care-plan', { schema: { params, response: planResponse } }, (request) =>
    getCarePlan(context, request.actor, request.params.id),
  );

  router.patch(
    '/plants/:id/care-plan',
    { schema: { params, body: updateCarePlanSchema, response: planResponse } },
    (request) => updateCarePlan(context, request.actor, request.params.id, request.body),
  );

  router.post(
    '/tasks/:id/skip',
    { schema: { params, response: { 204: noContentSchema } } },
    async (request, reply) => {
      await skipTask(context, request.actor, request.params.id);
      return reply.status(204).send();
    },
  );

  router.get('/agenda/settings', { schema: { response: settingsResponse } }, (request) =>
    getGardenCareSettings(context, request.actor),
  );

  router.patch(
    '/agenda/settings',
    { schema: { body: updateGardenCareSchema, response: settingsResponse } },
    (request) => updateGardenCareSettings(context, request.actor, request.body),
  );

  router.get('/agenda/month', { schema: { response: { 200: monthJobsSchema } } }, (request) =>
    getMonthJobs(context, request.actor),
  );

  router.get(
    '/gardens/:id/climate',
    { schema: { params, response: { 200: frostDatesSchema } } },
    (request) => getFrostDates(context, request.actor, request.params.id),
  );
};
