import {
  createPageSchema,
  createReportSchema,
  moderationActionSchema,
  moderationDecisionSchema,
  moderationItemSchema,
  moderationQuerySchema,
  noContentSchema,
  pageQuerySchema,
  reportReceiptSchema,
  suspendedUserSchema,
  suspensionSchema,
  userIdParamsSchema,
} from '@plotling/contract';
import type { RouteModule } from '../../../http/route-module';
import { applyDecision, listActions } from './moderation-action.service';
import { listReportedItems } from './moderation-queue.service';
import { createReport } from './report.service';
import { listSuspendedUsers, setSuspension } from './suspension.service';

export const registerModerationRoutes: RouteModule = (router, context) => {
  const emptyResponse = { 204: noContentSchema };

  router.post(
    '/reports',
    { schema: { body: createReportSchema, response: { 200: reportReceiptSchema } } },
    (request) => createReport(context, request.actor, request.body),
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

  router.get(
    '/moderation/suspensions',
    {
      schema: {
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(suspendedUserSchema) },
      },
    },
    (request) => listSuspendedUsers(context, request.actor, request.query),
  );

  router.put(
    '/moderation/suspensions/:userId',
    { schema: { params: userIdParamsSchema, body: suspensionSchema, response: emptyResponse } },
    async (request, reply) => {
      await setSuspension(context, request.actor, request.params.userId, request.body);
      return reply.status(204).send();
    },
  );

  router.delete(
    '/moderation/suspensions/:userId',
    { schema: { params: userIdParamsSchema, response: emptyResponse } },
    async (request, reply) => {
      await setSuspension(context, request.actor, request.params.userId, null);
      return reply.status(204).send();
    },
  );
};
