import type {
  GardenPlant,
  GardenSnapshot,
  QuestionContext,
} from '../../apps/api/src/features/garden/assistant/facts/fact';
import { createQuestionContext } from '../../apps/api/src/features/garden/assistant/facts/question-context';
import { resolveQuestionPlants } from '../../apps/api/src/features/garden/assistant/question-plants.rules';

const SPECIES_NAMES = ['Rosa', 'Lilium', 'Solanum lycopersicum', 'Ocimum basilicum'];

/** Its id defaults to `speciesName`. */
export function createGardenPlant(
  speciesName: string,
  overrides: Partial<GardenPlant> = {},
): GardenPlant {
  return {
    id: speciesName,
    speciesName,
    customName: null,
    variety: null,
    exposure: 'open',
    wateringEveryDays: 4,
    ...overrides,
  };
}

/** A question on a Leipzig garden in June, whose rose has powdery mildew and is due for watering. */
export function createSampleContext(
  question: string,
  overrides: Partial<GardenSnapshot> = {},
): QuestionContext {
  const today = '2027-06-10';
  const garden: GardenSnapshot = {
    language: 'en',
    temperatureUnit: 'celsius',
    measurementSystem: 'metric',
    today,
    climate: { lat: 51.34, climateZone: 'oceanic' },
    region: 'Saxony',
    regionCode: 'DE.13',
    soilType: 'clay',
    forecast: [{ date: today, precipMm: 8, maxC: 24, minC: 12 }],
    plants: SPECIES_NAMES.map((speciesName) => createGardenPlant(speciesName)),
    openTasks: [{ plantId: 'Rosa', type: 'water', dueOn: today }],
    openDiagnoses: [{ plantId: 'Rosa', problemCode: 'powdery-mildew' }],
    ...overrides,
  };
  return createQuestionContext(
    question,
    garden,
    resolveQuestionPlants(question, garden).references,
  );
}
