import { randomUUID } from 'node:crypto';
import type { AnswerMessage, QuestionInput } from '@plotling/contract';
import { MoreThan } from 'typeorm';
import type { Actor, AppContext } from '../../../context';
import { runInUserTransaction } from '../../../database/transaction';
import { createNotFoundError } from '../../../lib/api-error';
import { composeAnswer } from './answer.rules';
import { ChatMessageEntity } from './chat-message.entity';
import { GARDEN_TOPICS, type GardenPlant, type GardenSnapshot } from './facts/fact';
import { getGardenSnapshot } from './facts/garden-snapshot.service';
import { createQuestionContext } from './facts/question-context';
import { findNamedPlants, type PlantReference } from './facts/subjects';
import { requestModelReply } from './model.service';
import { buildPrompt } from './prompt';
import { findTerms } from './text/terms';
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
  const plantReferences = resolvePlants(input, garden, history[0]);
  const questionContext = createQuestionContext(input.text, garden, plantReferences);
  const modelAnswer = await requestModelReply(
    context,
    actor,
    buildPrompt(questionContext, history),
  );
  const content = composeAnswer(modelAnswer, questionContext);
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

/** A question that names no plant follows up on the previous answer, unless it is garden-wide. */
function resolvePlants(
  { text, plantId }: QuestionInput,
  garden: GardenSnapshot,
  previousMessage?: ChatMessageEntity,
): PlantReference[] {
  const namedPlants = findNamedPlants(text, garden);
  if (plantId)
    return [{ plantId, speciesName: getLivingPlant(garden, plantId).speciesName }, ...namedPlants];
  if (namedPlants.length > 0) return namedPlants;

  const { topics } = findTerms(text, garden.language);
  const isAboutGarden = topics.length > 0 && topics.every((topic) => GARDEN_TOPICS.includes(topic));
  return isAboutGarden ? [] : (previousMessage?.plantReferences ?? []);
}
