// Where a plant's roots are, and the watering interval that follows. Forms and the planner share it.
import { z } from 'zod';
import {
  MAX_WATERING_INTERVAL_DAYS,
  type CareSheet,
  type Exposure,
  type Season,
} from './care-sheet';
import type { DroughtTolerance } from './care-sheet-upkeep';
import { countDaysBetween } from './dates';

/** Under 15 cm across, up to 30 cm, and wider. */
export const POT_SIZES = ['small', 'medium', 'large'] as const;
export const potSizeSchema = z.enum(POT_SIZES);
export type PotSize = z.infer<typeof potSizeSchema>;

export interface Planting {
  exposure: Exposure;
  isInGround: boolean;
  /** Null if it is not known whether the plant has a pot. Its sheet's interval then applies. */
  potSize: PotSize | null;
  /** Whether it had its full roots when it was added. `plantedOn` takes precedence. */
  isEstablished: boolean;
  plantedOn: string | null;
  addedOn: string;
}

export type WateringFacts = Pick<
  CareSheet,
  | 'wateringDays'
  | 'usualExposure'
  | 'lifecycle'
  | 'overwintering'
  | 'droughtTolerance'
  | 'yearsToEstablish'
>;

const FACTS_WITHOUT_SHEET: WateringFacts = {
  wateringDays: { spring: 7, summer: 7, autumn: 10, winter: 14 },
  usualExposure: 'open',
  lifecycle: 'perennial',
};

const SEASONAL_ROOTING_DAYS = 42;
const DAYS_PER_YEAR = 365;

/** For a sheet whose interval is that of a medium pot. */
const POT_FACTORS: Record<PotSize, number> = { small: 0.7, medium: 1, large: 1.4 };
/** For a sheet whose interval is that of open ground. */
const OUTDOOR_POT_FACTORS: Record<PotSize, number> = { small: 0.3, medium: 0.5, large: 0.75 };
const HOUSEPLANT_OUTDOORS_FACTOR = 0.7;
const POT_PLANT_IN_GROUND_FACTOR = 1.5;
const ESTABLISHED_FACTORS: Record<DroughtTolerance, number> = { low: 2, moderate: 3, high: 4 };

/** What a new plant gets for the fields that were not given. */
export function getPlantingDefaults(facts: WateringFacts | undefined, exposure: Exposure) {
  return {
    // An unknown plant is in a pot, since a pot that is taken for a bed would be watered too late.
    isInGround: exposure === 'open' && facts !== undefined && isUsuallyInGround(facts),
    potSize: 'medium' as const,
    isEstablished: false,
  };
}

export function isPotted({ exposure, isInGround }: Pick<Planting, 'exposure' | 'isInGround'>) {
  return exposure === 'indoor' || !isInGround;
}

/** Whether the plant stays in its place for years. */
export function isPermanent({ lifecycle, overwintering } = FACTS_WITHOUT_SHEET): boolean {
  return lifecycle === 'perennial' && overwintering !== 'clear' && overwintering !== 'liftAndStore';
}

/** From 0 on the day of planting to 1 once the roots have their full depth. */
export function getRootGrowth(
  planting: Planting,
  facts: WateringFacts | undefined,
  date: string,
): number {
  if (planting.isEstablished && !planting.plantedOn) return 1;
  const rootingDays = isPermanent(facts)
    ? DAYS_PER_YEAR * (facts?.yearsToEstablish ?? 1)
    : SEASONAL_ROOTING_DAYS;
  const ageDays = countDaysBetween(planting.plantedOn ?? planting.addedOn, date);
  return Math.min(1, Math.max(0, ageDays / rootingDays));
}

export function wasEstablishedWhenAdded(
  planting: Planting,
  facts: WateringFacts | undefined,
): boolean {
  return getRootGrowth(planting, facts, planting.addedOn) === 1;
}

export function isEstablishedInGround(
  planting: Planting,
  facts: WateringFacts | undefined,
  date: string,
): boolean {
  return !isPotted(planting) && isPermanent(facts) && getRootGrowth(planting, facts, date) === 1;
}

/** Days between waterings when no rain falls, for a plant without a typed interval. */
export function getAutomaticInterval(
  planting: Planting,
  sheetFacts: WateringFacts | undefined,
  { today, season }: { today: string; season: Season },
): number {
  const facts = sheetFacts ?? FACTS_WITHOUT_SHEET;
  const rootFactor = isEstablishedInGround(planting, facts, today)
    ? ESTABLISHED_FACTORS[facts.droughtTolerance ?? 'moderate']
    : 1;
  const dayCount = facts.wateringDays[season] * getContainerFactor(planting, facts) * rootFactor;
  return Math.min(MAX_WATERING_INTERVAL_DAYS, Math.max(1, Math.round(dayCount)));
}

function isUsuallyInGround({ usualExposure, overwintering }: WateringFacts): boolean {
  return usualExposure === 'open' && overwintering !== 'bringIn';
}

function getContainerFactor(planting: Planting, facts: WateringFacts) {
  const { exposure, potSize } = planting;
  if (!isPotted(planting)) return isUsuallyInGround(facts) ? 1 : POT_PLANT_IN_GROUND_FACTOR;
  if (!potSize) return 1;
  if (exposure === 'indoor') return POT_FACTORS[potSize];
  if (isUsuallyInGround(facts)) return OUTDOOR_POT_FACTORS[potSize];
  return POT_FACTORS[potSize] * (facts.usualExposure === 'indoor' ? HOUSEPLANT_OUTDOORS_FACTOR : 1);
}
