import type { AssistantOverview, QuestionInput } from '@plotling/contract';
import type { Actor, AppContext } from '../../../context';
import { getTranslator } from '../../../lib/translate';
import { getCommonName } from '../../knowledge/species/species-catalog';
import { getLivingPlant } from './answer.service';
import { GARDEN_TOPICS, type GardenPlant, type GardenSnapshot } from './facts/fact';
import { getGardenSnapshot } from './facts/garden-snapshot.service';
import type { Topic } from './text/terms';

const MAX_SUGGESTIONS = 4;
const TASK_TOPICS = ['water', 'prune', 'harvest'] as const;

interface Suggestion {
  topic: Topic;
  plant?: GardenPlant;
}

/** With `plantId`, the suggested questions are about that plant only. */
export async function getAssistantOverview(
  context: AppContext,
  actor: Actor,
  plantId?: string,
): Promise<AssistantOverview> {
  if (!context.adapters.chatModel)
    return { isConfigured: false, hasVision: false, suggestions: [] };

  const garden = await getGardenSnapshot(context, actor);
  const plant = plantId ? getLivingPlant(garden, plantId) : undefined;
  const specificSuggestions = suggestFromAgenda(garden, plant ? [plant] : garden.plants);
  const standardSuggestions: Suggestion[] = plant
    ? [{ topic: 'toxicity', plant }]
    : GARDEN_TOPICS.map((topic) => ({ topic }));
  const suggestions = [
    ...specificSuggestions.slice(0, MAX_SUGGESTIONS - 1),
    ...standardSuggestions,
  ];
  return {
    isConfigured: true,
    hasVision: context.settings.CHAT_VISION,
    suggestions: suggestions
      .slice(0, MAX_SUGGESTIONS)
      .map((suggestion) => toQuestion(suggestion, garden)),
  };
}

/** The worst open diagnosis, then the earliest task of each type, among `plants`. */
function suggestFromAgenda(garden: GardenSnapshot, plants: GardenPlant[]): Suggestion[] {
  const plantsById = new Map<string | null, GardenPlant>(plants.map((plant) => [plant.id, plant]));
  const suggestFirst = (topic: Topic, rows: { plantId: string | null }[]): Suggestion[] => {
    const [plant] = rows.flatMap((row) => plantsById.get(row.plantId) ?? []);
    return plant ? [{ topic, plant }] : [];
  };
  return [
    ...suggestFirst('diagnosis', garden.openDiagnoses),
    ...TASK_TOPICS.flatMap((topic) =>
      suggestFirst(
        topic,
        garden.openTasks.filter((task) => task.type === topic),
      ),
    ),
  ];
}

function toQuestion({ topic, plant }: Suggestion, { language }: GardenSnapshot): QuestionInput {
  const translate = getTranslator(language, 'assistant');
  const text = translate(`suggestions.${topic}`);
  if (!plant) return { text };
  const name = plant.customName ?? getCommonName(plant.speciesName, language);
  return { text: translate('labeled', { name, text }), plantId: plant.id };
}
