import {
  createPageSchema,
  idParamsSchema,
  noContentSchema,
  pageQuerySchema,
  threadMessageInputSchema,
  threadMessageSchema,
  threadQuerySchema,
  threadSchema,
} from '@plotling/contract';
import { createRecordId } from '../../../http/record-id';
import type { RouteModule } from '../../../http/route-module';
import { createMessage, listMessages, markThreadRead } from './message.service';
import { getThread, listThreads, openThread } from './thread.service';

export const registerThreadRoutes: RouteModule = (router, context) => {
  const params = idParamsSchema;
  const response = { 200: threadSchema };
  const threadPageResponse = { 200: createPageSchema(threadSchema) };
  const messagePageResponse = { 200: createPageSchema(threadMessageSchema) };

  router.put('/listings/:id/thread', { schema: { params, response } }, (request) =>
    openThread(context, request.actor, request.params.id),
  );

  router.get(
    '/threads',
    { schema: { querystring: threadQuerySchema, response: threadPageResponse } },
    (request) => listThreads(context, request.actor, request.query),
  );

  router.get('/threads/:id', { schema: { params, response } }, (request) =>
    getThread(context, request.actor, request.params.id),
  );

  router.get(
    '/threads/:id/messages',
    { schema: { params, querystring: pageQuerySchema, response: messagePageResponse } },
    (request) => listMessages(context, request.actor, request.params.id, request.query),
  );

  router.post(
    '/threads/:id/messages',
    { schema: { params, body: threadMessageInputSchema, response: { 200: threadMessageSchema } } },
    (request) =>
      createMessage(context, request.actor, createRecordId(request), {
        ...request.body,
        threadId: request.params.id,
      }),
  );

  router.post(
    '/threads/:id/read',
    { schema: { params, response: { 204: noContentSchema } } },
    async (request, reply) => {
      await markThreadRead(context, request.actor, request.params.id);
      return reply.status(204).send();
    },
  );
};
