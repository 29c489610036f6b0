import {
  getLaterDate,
  type AnswerMessage,
  type ChatMessage,
  type Page,
  type PageQuery,
  type Task,
} from '@plotling/contract';
import type { Actor, AppContext } from '../../../context';
import { queryRows } from '../../../database/query';
import { queryTimePage } from '../../../database/time-page';
import { createNotFoundError } from '../../../lib/api-error';
import { getGardenDay } from '../agenda/garden-day';
import { createCustomTask } from '../agenda/task.service';
import { requireGardenId } from '../../access/garden-access';
import { ChatMessageEntity } from './chat-message.entity';

type MessageRow = ChatMessageEntity & { isTaskAdded: boolean };

// A suggested task takes the id of its answer, so that it is added at most once.
const SELECT_OWN_MESSAGES = `
  SELECT *, EXISTS (SELECT FROM tasks WHERE tasks.id = chat_messages.id) AS "isTaskAdded"
  FROM chat_messages WHERE "userId" = $1 AND NOT hidden`;

/** Newest first. */
export async function listMessages(
  context: AppContext,
  actor: Actor,
  query: PageQuery,
): Promise<Page<ChatMessage>> {
  const page = await queryTimePage<MessageRow>(context.database, query, {
    sql: SELECT_OWN_MESSAGES,
    parameters: [actor.userId],
    timeColumn: 'createdAt',
  });
  return { ...page, items: page.items.map(toChatMessage) };
}

export async function getAnswer(
  context: AppContext,
  actor: Actor,
  id: string,
): Promise<AnswerMessage> {
  const rows = await queryRows<MessageRow>(context.database, `${SELECT_OWN_MESSAGES} AND id = $2`, [
    actor.userId,
    id,
  ]);
  const [message] = rows.map(toChatMessage);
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

function toChatMessage({
  id,
  userId,
  text,
  createdAt,
  content,
  isTaskAdded,
}: MessageRow): ChatMessage {
  const message = { id, userId, text, createdAt: createdAt.toISOString() };
  return content
    ? { ...message, ...content, role: 'assistant', isTaskAdded }
    : { ...message, role: 'user' };
}
