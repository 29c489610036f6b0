import {
  getLaterDate,
  type AnswerMessage,
  type ChatMessage,
  type Page,
  type PageQuery,
  type Task,
} from '@plotling/contract';
import { Any } from 'typeorm';
import type { Actor, AppContext } from '../../../context';
import { findEntityPage } from '../../../database/entity-page';
import { createNotFoundError } from '../../../lib/api-error';
import { getGardenDay } from '../agenda/garden-day';
import { createCustomTask } from '../agenda/task.service';
import { requireGardenId } from '../../access/garden-access';
import { ChatMessageEntity } from './chat-message.entity';
import { TaskEntity } from '../agenda/task.entity';

/** Newest first. */
export async function listMessages(
  context: AppContext,
  actor: Actor,
  query: PageQuery,
): Promise<Page<ChatMessage>> {
  const builder = context.database
    .createQueryBuilder(ChatMessageEntity, 'message')
    .where({ userId: actor.userId, hidden: false });
  const page = await findEntityPage(builder, query, { timeColumn: 'createdAt' });
  return { ...page, items: await presentMessages(context, page.items) };
}

export async function getAnswer(
  context: AppContext,
  actor: Actor,
  id: string,
): Promise<AnswerMessage> {
  const rows = await context.database.findBy(ChatMessageEntity, {
    id,
    userId: actor.userId,
    hidden: false,
  });
  const [message] = await presentMessages(context, rows);
  if (message?.role !== 'assistant') throw createNotFoundError('answer', id);
  return message;
}

export async function clearThread(context: AppContext, { userId }: Actor): Promise<void> {
  await context.database.delete(ChatMessageEntity, { userId });
}

export async function addSuggestedTask(
  context: AppContext,
  actor: Actor,
  answerId: string,
): Promise<Task> {
  const { suggestedTask } = await getAnswer(context, actor, answerId);
  if (!suggestedTask) throw createNotFoundError('suggested task of answer', answerId);
  const { today } = await getGardenDay(context, requireGardenId(actor));
  return createCustomTask(context, actor, answerId, {
    ...suggestedTask,
    dueOn: getLaterDate(suggestedTask.dueOn, today),
  });
}

async function presentMessages(
  { database }: AppContext,
  rows: ChatMessageEntity[],
): Promise<ChatMessage[]> {
  // A suggested task takes the id of its answer, so that it is added at most once.
  const tasks = await database.find(TaskEntity, {
    select: { id: true },
    where: { id: Any(rows.map(({ id }) => id)) },
  });
  return rows.map(({ id, userId, text, createdAt, content }) => {
    const message = { id, userId, text, createdAt: createdAt.toISOString() };
    const isTaskAdded = tasks.some((task) => task.id === id);
    return content
      ? { ...message, ...content, role: 'assistant', isTaskAdded }
      : { ...message, role: 'user' };
  });
}
