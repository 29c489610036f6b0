import {
  changesQuerySchema,
  completeTaskBatchSchema,
  completeTaskSchema,
  createListChangesSchema,
  createPageSchema,
  createTaskSchema,
  idParamsSchema,
  noContentSchema,
  snoozeTaskSchema,
  taskBatchResultSchema,
  taskBatchSchema,
  taskQuerySchema,
  taskSchema,
  updateTaskSchema,
} from '@plotling/contract';
import { createRecordId } from '../../../http/record-id';
import type { RouteModule } from '../../../http/route-module';
import { completeTask, completeTasks, undoCompletions } from './completion.service';
import { getTask, listTaskChanges, listTasks } from './task-list.service';
import {
  cancelSnooze,
  createCustomTask,
  deleteCustomTask,
  snoozeTask,
  updateCustomTask,
} from './task.service';

export const registerTaskRoutes: RouteModule = (router, context) => {
  const params = idParamsSchema;
  const response = { 200: taskSchema };
  const batchResponse = { 200: taskBatchResultSchema };

  router.get(
    '/tasks',
    { schema: { querystring: taskQuerySchema, response: { 200: createPageSchema(taskSchema) } } },
    (request) => listTasks(context, request.actor, request.query),
  );

  router.get(
    '/tasks/changes',
    {
      schema: {
        querystring: changesQuerySchema,
        response: { 200: createListChangesSchema(taskSchema) },
      },
    },
    (request) => listTaskChanges(context, request.actor, request.query),
  );

  router.post('/tasks', { schema: { body: createTaskSchema, response } }, (request) =>
    createCustomTask(context, request.actor, createRecordId(request), request.body),
  );

  router.get('/tasks/:id', { schema: { params, response } }, (request) =>
    getTask(context, request.actor, request.params.id),
  );

  router.patch('/tasks/:id', { schema: { params, body: updateTaskSchema, response } }, (request) =>
    updateCustomTask(context, request.actor, request.params.id, request.body),
  );

  router.delete(
    '/tasks/:id',
    { schema: { params, response: { 204: noContentSchema } } },
    async (request, reply) => {
      await deleteCustomTask(context, request.actor, request.params.id);
      return reply.status(204).send();
    },
  );

  router.post(
    '/tasks/:id/complete',
    { schema: { params, body: completeTaskSchema, response } },
    (request) => completeTask(context, request.actor, request.params.id, request.body.completedAt),
  );

  router.post(
    '/tasks/:id/snooze',
    { schema: { params, body: snoozeTaskSchema, response } },
    (request) => snoozeTask(context, request.actor, request.params.id, request.body.until),
  );

  router.delete('/tasks/:id/snooze', { schema: { params, response } }, (request) =>
    cancelSnooze(context, request.actor, request.params.id),
  );

  router.post(
    '/tasks/complete',
    { schema: { body: completeTaskBatchSchema, response: batchResponse } },
    (request) => completeTasks(context, request.actor, request.body),
  );

  router.post(
    '/tasks/undo',
    { schema: { body: taskBatchSchema, response: batchResponse } },
    (request) => undoCompletions(context, request.actor, request.body),
  );
};
