import { addDays, getPlantingDefaults, type AnswerContent } from '@plotling/contract';
import {
  listFollowUpPlants,
  presentReply,
} from '../../apps/api/src/features/garden/assistant/answer.rules';
import { findReply } from '../../apps/api/src/features/garden/assistant/answerer/find-reply';
import type { QuestionContext } from '../../apps/api/src/features/garden/assistant/answerer/reply';
import type {
  GardenRecords,
  GardenSnapshot,
  OwnedPlant,
} from '../../apps/api/src/features/garden/assistant/garden-snapshot';
import {
  parseQuestion,
  type Conversation,
} from '../../apps/api/src/features/garden/assistant/question/parse-question';
import { findCareSheet } from '../../apps/api/src/features/knowledge/species/species-catalog';

const SPECIES_NAMES = ['Rosa', 'Lilium', 'Solanum lycopersicum', 'Ocimum basilicum'];

/** Its id defaults to `speciesName`. */
export function createGardenPlant(
  speciesName: string,
  overrides: Partial<OwnedPlant> = {},
): OwnedPlant {
  const sheet = findCareSheet(speciesName);
  const exposure = overrides.exposure ?? sheet?.usualExposure ?? 'open';
  return {
    id: speciesName,
    speciesName,
    customName: null,
    variety: null,
    zone: null,
    exposure,
    ...getPlantingDefaults(sheet, exposure),
    wateringEveryDays: sheet?.wateringDays.summer ?? 7,
    hasCustomInterval: false,
    reportedWateredOn: null,
    plantedOn: null,
    summerExposure: null,
    careSettings: {},
    addedOn: '2027-05-15',
    ...overrides,
  };
}

/** A Leipzig garden in June. */
export function createSampleGarden(overrides: Partial<GardenSnapshot> = {}): GardenSnapshot {
  const today = overrides.today ?? '2027-06-10';
  return {
    gardenId: 'garden',
    language: 'en',
    temperatureUnit: 'celsius',
    measurementSystem: 'metric',
    today,
    climate: { lat: 51.34, lng: 12.37, elevationM: 113, climateZone: 'oceanic' },
    region: 'Saxony',
    regionCode: 'DE.13',
    soilType: 'clay',
    forecast: [{ date: today, precipMm: 2, maxC: 24, minC: 12 }],
    plants: SPECIES_NAMES.map((speciesName) => createGardenPlant(speciesName)),
    ...overrides,
  };
}

/** Each potted plant was watered twice at its interval, last three days ago. */
export function createSampleRecords({ plants, today }: GardenSnapshot): GardenRecords {
  const pottedPlants = plants.filter((plant) => !plant.isInGround);
  const wateredOn = addDays(today, -3);
  return {
    openTasks: pottedPlants.map(({ id, wateringEveryDays }) => ({
      plantId: id,
      type: 'water',
      title: null,
      dueOn: addDays(wateredOn, wateringEveryDays),
    })),
    openDiagnoses: [],
    wateringDates: new Map(
      pottedPlants.map(({ id, wateringEveryDays }) => [
        id,
        [wateredOn, addDays(wateredOn, -wateringEveryDays)],
      ]),
    ),
    weatherDays: [],
  };
}

export function createSampleContext(
  text: string,
  overrides: Partial<GardenSnapshot> = {},
): QuestionContext {
  const garden = createSampleGarden(overrides);
  return { question: parseQuestion(text, garden), garden, records: createSampleRecords(garden) };
}

/** The built-in answers to `texts`, asked in one thread. */
export function answerInThread(
  texts: string[],
  garden: GardenSnapshot,
  records = createSampleRecords(garden),
): AnswerContent[] {
  let conversation: Conversation = {};
  return texts.map((text, index) => {
    const context = { question: parseQuestion(text, garden, conversation), garden, records };
    const reply = findReply(context);
    conversation = {
      previous: listFollowUpPlants(context.question, reply),
      previousTexts: texts.slice(0, index + 1).reverse(),
    };
    return presentReply(reply, context);
  });
}
