import type {
  CareSheet,
  DailyForecast,
  Exposure,
  SoilType,
  TaskType,
  User,
} from '@plotling/contract';
import type { SpeciesLocale } from '../../../knowledge/species/species-catalog';
import type { Topic } from '../text/terms';

export const GARDEN_TOPICS: Topic[] = ['tasks', 'weather', 'soil'];
export const WINDOW_TOPICS = ['prune', 'harvest', 'bloom'] as const satisfies Topic[];

export interface GardenPlant {
  id: string;
  speciesName: string;
  customName: string | null;
  variety: string | null;
  exposure: Exposure;
  wateringEveryDays: number;
}

/** All that the assistant knows of one garden at one moment. */
export interface GardenSnapshot
  extends SpeciesLocale, Pick<User, 'temperatureUnit' | 'measurementSystem'> {
  region: string;
  regionCode: string;
  soilType: SoilType;
  forecast: DailyForecast[];
  /** Living plants only. */
  plants: GardenPlant[];
  /** Earliest first. */
  openTasks: { plantId: string | null; type: TaskType; dueOn: string }[];
  openDiagnoses: { plantId: string; problemCode: string }[];
}

/** A species that the question is about. */
export interface Subject {
  /** The prefix of its fact ids, such as `p1`. */
  key: string;
  speciesName: string;
  /** Undefined for a plant that was added as free text. */
  careSheet: CareSheet | undefined;
  /** Empty when the garden has none. */
  plants: GardenPlant[];
}

export interface Fact {
  id: string;
  topic: Topic;
  /** What the model reads, and must repeat to cite the fact. The same in every language. */
  value: string;
  /** What the user reads. */
  sentence: string;
  /** Undefined for a fact about the whole garden. */
  subject?: Subject;
}

/** A question with everything that its answer is checked against. */
export interface QuestionContext {
  question: string;
  garden: GardenSnapshot;
  subjects: Subject[];
  facts: Fact[];
}
