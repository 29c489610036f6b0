import { randomUUID } from 'node:crypto';
import type { AnswerMessage, QuestionInput } from '@plotling/contract';
import { MoreThan } from 'typeorm';
import type { Actor, AppContext } from '../../../context';
import { runInUserTransaction } from '../../../database/transaction';
import { createNotFoundError } from '../../../lib/api-error';
import type { PlantReference } from '../../knowledge/species/names/mention-matches';
import {
  formatAnswerText,
  listFollowUpPlants,
  mergeModelAnswer,
  needsModel,
  presentReply,
} from './answer.rules';
import { findReply } from './answerer/find-reply';
import { ChatMessageEntity } from './chat-message.entity';
import type { GardenSnapshot, OwnedPlant } from './garden-snapshot';
import { getGardenRecords, getGardenSnapshot } from './garden-snapshot.service';
import { enforceAssistantLimit, requestModelReply } from './model.service';
import { buildPrompt } from './prompt';
import { parseQuestion } from './question/parse-question';
import { getAnswer } from './thread.service';

const HISTORY_MESSAGE_COUNT = 10;
const HISTORY_MAX_AGE_MS = 60 * 60_000;

/** Saves the question together with its checked answer, or neither. */
export async function answerQuestion(
  context: AppContext,
  actor: Actor,
  id: string,
  input: QuestionInput,
): Promise<AnswerMessage> {
  if (await context.database.existsBy(ChatMessageEntity, { id }))
    return getAnswer(context, actor, id);

  const { userId } = actor;
  await enforceAssistantLimit(context, actor);
  const garden = await getGardenSnapshot(context, actor);
  const history = await listRecentMessages(context, userId);
  const question = parseQuestion(input.text, garden, {
    selected: getSelectedPlant(input, garden),
    previous: history[0]?.plantReferences,
    previousTexts: history.filter(({ role }) => role === 'user').map(({ text }) => text),
  });
  const records = await getGardenRecords(context, actor, garden, question);
  const questionContext = { question, garden, records };

  const reply = findReply(questionContext);
  let content = presentReply(reply, questionContext);
  if (context.adapters.chatModel && needsModel(reply)) {
    const draft = await requestModelReply(context, buildPrompt(questionContext, reply, history));
    content = mergeModelAnswer(content, draft, questionContext);
  }
  const text = formatAnswerText(content);
  const plantReferences = listFollowUpPlants(question, reply);

  return runInUserTransaction(context, userId, async (transaction): Promise<AnswerMessage> => {
    const { database, clock } = transaction;
    // A retry may have finished while this request waited for the model.
    if (await database.existsBy(ChatMessageEntity, { id }))
      return getAnswer(transaction, actor, id);
    const answeredAt = clock.now();
    const askedAt = new Date(answeredAt.getTime() - 1);
    await database.insert(ChatMessageEntity, [
      { id: randomUUID(), userId, role: 'user', text: input.text, createdAt: askedAt },
      { id, userId, role: 'assistant', text, content, plantReferences, createdAt: answeredAt },
    ]);
    return {
      ...content,
      id,
      userId,
      text,
      role: 'assistant',
      isTaskAdded: false,
      createdAt: answeredAt.toISOString(),
    };
  });
}

export function getLivingPlant(garden: GardenSnapshot, plantId: string): OwnedPlant {
  const plant = garden.plants.find(({ id }) => id === plantId);
  if (!plant) throw createNotFoundError('living plant', plantId);
  return plant;
}

function listRecentMessages(
  { database, clock }: AppContext,
  userId: string,
): Promise<ChatMessageEntity[]> {
  const oldestTime = new Date(clock.now().getTime() - HISTORY_MAX_AGE_MS);
  return database.find(ChatMessageEntity, {
    where: { userId, hidden: false, createdAt: MoreThan(oldestTime) },
    order: { createdAt: 'DESC' },
    take: HISTORY_MESSAGE_COUNT,
  });
}

function getSelectedPlant(
  { plantId, speciesName }: QuestionInput,
  garden: GardenSnapshot,
): PlantReference | undefined {
  if (plantId) return { plantId, speciesName: getLivingPlant(garden, plantId).speciesName };
  return speciesName ? { speciesName } : undefined;
}
