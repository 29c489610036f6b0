import {
  createPageSchema,
  createTopicSchema,
  forumTopicSchema,
  idParamsSchema,
  noContentSchema,
  topicQuerySchema,
  updateTopicSchema,
} from '@plotling/contract';
import { createRecordId } from '../../../http/record-id';
import type { RouteModule } from '../../../http/route-module';
import { getTopic, listTopics } from './topic.queries';
import { createTopic, deleteTopic, updateTopic } from './topic.service';

export const registerTopicRoutes: RouteModule = (router, context) => {
  const params = idParamsSchema;
  const response = { 200: forumTopicSchema };
  const pageResponse = { 200: createPageSchema(forumTopicSchema) };

  router.get(
    '/forum',
    { schema: { querystring: topicQuerySchema, response: pageResponse } },
    (request) => listTopics(context, request.actor, request.query),
  );

  router.post('/forum', { schema: { body: createTopicSchema, response } }, (request) =>
    createTopic(context, request.actor, createRecordId(request), request.body),
  );

  router.get('/forum/:id', { schema: { params, response } }, (request) =>
    getTopic(context, request.actor, request.params.id),
  );

  router.patch('/forum/:id', { schema: { params, body: updateTopicSchema, response } }, (request) =>
    updateTopic(context, request.actor, request.params.id, request.body),
  );

  router.delete(
    '/forum/:id',
    { schema: { params, response: { 204: noContentSchema } } },
    async (request, reply) => {
      await deleteTopic(context, request.actor, request.params.id);
      return reply.status(204).send();
    },
  );
};
