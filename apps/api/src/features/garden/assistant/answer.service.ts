import { randomUUID } from 'node:crypto';
import type { AnswerContent, AnswerMessage, QuestionInput } from '@plotling/contract';
import { MoreThan } from 'typeorm';
import type { Actor, AppContext } from '../../../context';
import { runInUserTransaction } from '../../../database/transaction';
import { createNotFoundError } from '../../../lib/api-error';
import { composeAnswer, composeClarification } from './answer.rules';
import { ChatMessageEntity } from './chat-message.entity';
import type { GardenPlant, GardenSnapshot } from './facts/fact';
import { getGardenSnapshot } from './facts/garden-snapshot.service';
import { createQuestionContext } from './facts/question-context';
import type { PlantReference } from '../../knowledge/species/names/mention-matches';
import { admitRequest, requestModelReply } from './model.service';
import { buildPrompt } from './prompt';
import { resolveQuestionPlants } from './question-plants.rules';
import { getAnswer } from './thread.service';

const HISTORY_MESSAGE_COUNT = 4;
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
  const garden = await getGardenSnapshot(context, actor);
  const history = await listRecentMessages(context, userId);
  const { references: plantReferences, choices } = resolveQuestionPlants(input.text, garden, {
    selected: getSelectedPlant(input, garden),
    previous: history[0]?.plantReferences,
  });

  let content: AnswerContent;
  if (choices) {
    await admitRequest(context, actor);
    content = composeClarification(input.text, choices, garden);
  } else {
    const questionContext = createQuestionContext(input.text, garden, plantReferences);
    const prompt = buildPrompt(questionContext, history);
    content = composeAnswer(await requestModelReply(context, actor, prompt), questionContext);
  }
  const text = [...content.facts, content.advice, ...content.notes].filter(Boolean).join('\n\n');

  await runInUserTransaction(context, userId, async ({ database, clock }) => {
    // A retry may have finished while this request waited for the model.
    if (await database.existsBy(ChatMessageEntity, { id })) return;
    const answeredAt = clock.now();
    const askedAt = new Date(answeredAt.getTime() - 1);
    await database.insert(ChatMessageEntity, [
      { id: randomUUID(), userId, role: 'user', text: input.text, createdAt: askedAt },
      { id, userId, role: 'assistant', text, content, plantReferences, createdAt: answeredAt },
    ]);
  });
  return getAnswer(context, actor, id);
}

export function getLivingPlant(garden: GardenSnapshot, plantId: string): GardenPlant {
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
