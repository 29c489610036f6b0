import {
  createPageSchema,
  createReportSchema,
  moderationActionSchema,
  moderationDecisionSchema,
  moderationItemSchema,
  moderationQuerySchema,
  noContentSchema,
  pageQuerySchema,
} from '@plotling/contract';
import type { RouteModule } from '../../../http/route-module';
import { applyDecision, listActions } from './moderation-action.service';
import { listReportedItems } from './moderation-queue.service';
import { createReport } from './report.service';

export const registerModerationRoutes: RouteModule = (router, context) => {
  const emptyResponse = { 204: noContentSchema };

  router.post(
    '/reports',
    { schema: { body: createReportSchema, response: emptyResponse } },
    async (request, reply) => {
      await createReport(context, request.actor, request.body);
      return reply.status(204).send();
    },
  );

  router.get(
    '/reports',
    {
      schema: {
        querystring: moderationQuerySchema,
        response: { 200: createPageSchema(moderationItemSchema) },
      },
    },
    (request) => listReportedItems(context, request.actor, request.query),
  );

  router.post(
    '/moderation/actions',
    { schema: { body: moderationDecisionSchema, response: emptyResponse } },
    async (request, reply) => {
      await applyDecision(context, request.actor, request.body);
      return reply.status(204).send();
    },
  );

  router.get(
    '/moderation/actions',
    {
      schema: {
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(moderationActionSchema) },
      },
    },
    (request) => listActions(context, request.actor, request.query),
  );
};
