import type { DailyForecast, MonthJob, SoilType, TaskType, User } from '@plotling/contract';
import type { GardenSite } from '../../knowledge/climate/climate.rules';
import type { SpeciesLocale } from '../../knowledge/species/species-catalog';
import type { PlantEntity } from '../plants/plant.entity';

export const OWNED_PLANT_FIELDS = [
  'id',
  'speciesName',
  'customName',
  'variety',
  'zone',
  'exposure',
  'isInGround',
  'potSize',
  'isEstablished',
  'wateringEveryDays',
  'hasCustomInterval',
  'reportedWateredOn',
  'plantedOn',
  'addedOn',
  'summerExposure',
  'careSettings',
] as const satisfies (keyof PlantEntity)[];
export type OwnedPlant = Pick<PlantEntity, (typeof OWNED_PLANT_FIELDS)[number]>;

/** What the assistant needs to read a question. */
export interface GardenSnapshot
  extends SpeciesLocale, Pick<User, 'temperatureUnit' | 'measurementSystem'> {
  gardenId: string;
  climate: GardenSite;
  region: string;
  regionCode: string;
  soilType: SoilType;
  forecast: DailyForecast[];
  /** Living plants only. */
  plants: OwnedPlant[];
}

/** The records that one question needs. The others are empty. */
export interface GardenRecords {
  /** Earliest first. */
  openTasks: { plantId: string | null; type: TaskType; title: string | null; dueOn: string }[];
  /** Worst first. */
  openDiagnoses: { plantId: string; problemCode: string }[];
  /** Of the question's plants, by id, newest first. */
  wateringDates: Map<string, string[]>;
  /** The recorded past days, then the forecast. */
  weatherDays: DailyForecast[];
  /** Loaded only for a question on this month's jobs. */
  monthJobs?: MonthJob[];
}
