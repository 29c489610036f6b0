import {
  addDays,
  TASK_LIST_DAYS,
  type AssistantOverview,
  type QuestionInput,
} from '@plotling/contract';
import type { Actor, AppContext } from '../../../context';
import { getTranslator } from '../../../lib/translate';
import { getCommonName } from '../../knowledge/species/species-catalog';
import { getLivingPlant } from './answer.service';
import type { GardenRecords, GardenSnapshot, OwnedPlant } from './garden-snapshot';
import { getGardenSnapshot, listOpenDiagnoses, listOpenTasks } from './garden-snapshot.service';

const MAX_SUGGESTIONS = 4;
const GARDEN_TOPICS = ['month', 'weather', 'soil'];
const TASK_TOPICS = ['water', 'prune', 'harvest'] as const;

interface Suggestion {
  topic: string;
  plant?: OwnedPlant;
}

/** With `plantId`, the suggested questions are about that plant only. */
export async function getAssistantOverview(
  context: AppContext,
  actor: Actor,
  plantId?: string,
): Promise<AssistantOverview> {
  const garden = await getGardenSnapshot(context, actor);
  const plant = plantId ? getLivingPlant(garden, plantId) : undefined;
  const records = {
    openTasks: await listOpenTasks(
      context,
      garden,
      plant ? [plant] : [],
      addDays(garden.today, TASK_LIST_DAYS),
    ),
    openDiagnoses: await listOpenDiagnoses(context, garden),
  };
  const specificSuggestions = suggestFromAgenda(records, plant ? [plant] : garden.plants);
  const standardSuggestions: Suggestion[] = plant
    ? [{ topic: 'toxicity', plant }]
    : GARDEN_TOPICS.map((topic) => ({ topic }));
  const suggestions = [
    ...specificSuggestions.slice(0, MAX_SUGGESTIONS - 1),
    ...standardSuggestions,
  ];
  return {
    hasVision: Boolean(context.adapters.chatModel) && context.settings.CHAT_VISION,
    suggestions: suggestions
      .slice(0, MAX_SUGGESTIONS)
      .map((suggestion) => toQuestion(suggestion, garden)),
  };
}

/** The worst open diagnosis, then the earliest task of each type, among `plants`. */
function suggestFromAgenda(
  records: Pick<GardenRecords, 'openTasks' | 'openDiagnoses'>,
  plants: OwnedPlant[],
): Suggestion[] {
  const plantsById = new Map<string | null, OwnedPlant>(plants.map((plant) => [plant.id, plant]));
  const suggestFirst = (topic: string, rows: { plantId: string | null }[]): Suggestion[] => {
    const [plant] = rows.flatMap((row) => plantsById.get(row.plantId) ?? []);
    return plant ? [{ topic, plant }] : [];
  };
  return [
    ...suggestFirst('diagnosis', records.openDiagnoses),
    ...TASK_TOPICS.flatMap((topic) =>
      suggestFirst(
        topic,
        records.openTasks.filter((task) => task.type === topic),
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
