import {
  answerMessageSchema,
  assistantOverviewSchema,
  assistantQuerySchema,
  chatMessageSchema,
  createPageSchema,
  identifySchema,
  idParamsSchema,
  noContentSchema,
  pageQuerySchema,
  questionSchema,
  secondOpinionSchema,
  taskSchema,
} from '@plotling/contract';
import { createRecordId } from '../../../http/record-id';
import type { RouteModule } from '../../../http/route-module';
import { answerQuestion } from './answer.service';
import { getAssistantOverview } from './overview.service';
import { getSecondOpinion } from './second-opinion.service';
import { addSuggestedTask, clearThread, listMessages } from './thread.service';

export const registerAssistantRoutes: RouteModule = (router, context) => {
  router.get(
    '/assistant',
    { schema: { querystring: assistantQuerySchema, response: { 200: assistantOverviewSchema } } },
    (request) => getAssistantOverview(context, request.actor, request.query.plantId),
  );

  router.post(
    '/assistant',
    { schema: { body: questionSchema, response: { 200: answerMessageSchema } } },
    (request) => answerQuestion(context, request.actor, createRecordId(request), request.body),
  );

  router.get(
    '/assistant/messages',
    {
      schema: {
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(chatMessageSchema) },
      },
    },
    (request) => listMessages(context, request.actor, request.query),
  );

  router.delete(
    '/assistant/messages',
    { schema: { response: { 204: noContentSchema } } },
    async (request, reply) => {
      await clearThread(context, request.actor);
      return reply.status(204).send();
    },
  );

  router.post(
    '/assistant/messages/:id/task',
    { schema: { params: idParamsSchema, response: { 200: taskSchema } } },
    (request) => addSuggestedTask(context, request.actor, request.params.id),
  );

  router.post(
    '/assistant/second-opinion',
    { schema: { body: identifySchema, response: { 200: secondOpinionSchema } } },
    (request) => getSecondOpinion(context, request.actor, request.body.photoId),
  );
};
