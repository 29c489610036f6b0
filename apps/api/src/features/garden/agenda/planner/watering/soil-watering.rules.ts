import { addDays, findRoundDate, getLaterDate, isEstablishedInGround } from '@plotling/contract';
import { getLifeStage } from '../../../../knowledge/climate/life-stage.rules';
import type { PlannedTask, PlannerInput, PlannerPlant, StoredTask } from '../planner-types';
import { estimateMoisture, getSoilConditions, type WaterBalance } from '../soil/moisture.rules';
import { isListedCrop } from '../soil/water-properties';
import { createRoundCycle, isAwaitingFirstWatering, type PlannedWatering } from './interval.rules';
import { findLastSoakingDate } from './past-rain.rules';

/** Null: the plant needs no watering. */
type SoilAdjuster = (
  watering: PlannedWatering,
  plant: PlannerPlant,
  stored: StoredTask | undefined,
) => PlannedTask | null;

/** Of the summer interval. Field figures alone would keep garlic and onions too wet. */
const MIN_INTERVAL_SHARE = 0.5;
const WET_SURFACE_DAYS = 3;
/** The balance counts no forecast rain, so a drought further ahead is too uncertain to list. */
const DROUGHT_NOTICE_DAYS = 3;
/** No drought starts within a weather outage this short. */
const MAX_IGNORED_OUTAGE_DAYS = 7;

/** Returns a function that moves a watering in open ground to the day on which the soil dries. */
export function createSoilAdjuster(input: PlannerInput): SoilAdjuster {
  const { today, climate, soil } = input;
  if (!soil || !input.plants.some((plant) => plant.isInGround)) return (watering) => watering;
  const conditions = getSoilConditions({ today, climate, soil });
  const hasRecentWeather = (soil.fetchedOn ?? '') >= addDays(today, -MAX_IGNORED_OUTAGE_DAYS);

  return (watering, plant, stored) => {
    const balance = estimateMoisture(plant, conditions);
    if (balance.status === 'notInOpenGround' || isAwaitingFirstWatering(plant)) return watering;

    const hasEstimate = balance.status === 'estimated';
    if (plant.hasCustomInterval || !soil.soilAwareWatering) {
      return hasEstimate ? addMoistureHint(watering, balance) : watering;
    }
    if (!isEstablishedInGround(plant, plant.careSheet, today)) {
      return hasEstimate ? planSoilWatering(watering, plant, balance, input) : watering;
    }
    if (getLifeStage(plant, climate, today) === 'dormant') return null;
    if (hasEstimate) return planDroughtWatering(watering, plant, balance, today);
    return hasRecentWeather && !stored ? null : watering;
  };
}

/** Leaves the date alone, and says how long the watering could wait. */
function addMoistureHint(watering: PlannedWatering, { moistUntil }: WaterBalance): PlannedTask {
  return moistUntil > watering.dueOn ? { ...recordInterval(watering), moistUntil } : watering;
}

function planSoilWatering(
  watering: PlannedWatering,
  plant: PlannerPlant,
  { moistUntil, dryingDays }: WaterBalance,
  input: PlannerInput,
): PlannedTask {
  // Default crop figures would overwater a drought-tolerant plant, so its interval is a minimum.
  const canAdvance = isListedCrop(plant.careSheet);
  const { intervalDays } = watering.wateringCycle;
  const summerDays = plant.careSheet?.wateringDays.summer ?? intervalDays;
  const minIntervalDays = canAdvance ? Math.ceil(summerDays * MIN_INTERVAL_SHARE) : intervalDays;
  const wateringCycle = createRoundCycle(Math.max(minIntervalDays, dryingDays), plant, input);
  if (!canAdvance && moistUntil <= watering.dueOn) return { ...watering, wateringCycle };

  const earliestDate = canAdvance ? addDaysToLastWatering(plant, minIntervalDays) : watering.dueOn;
  const dryOn = getLaterDate(earliestDate, moistUntil);
  const roundDate = findRoundDate(dryOn, wateringCycle, 'earlier');
  const dueOn =
    roundDate >= getLaterDate(earliestDate, getFirstRoundDate(input)) ? roundDate : dryOn;
  const soilReason = dryOn < watering.dueOn ? 'soilDry' : 'soilMoist';
  return {
    ...recordInterval(watering),
    dueOn,
    moistUntil: dueOn,
    wateringReason: dueOn < dryOn ? 'round' : soilReason,
    wateringCycle,
  };
}

/** Just after heavy rain, a watering that can wait is not advanced to a round. */
function getFirstRoundDate(input: PlannerInput): string {
  const soakedOn = findLastSoakingDate(input);
  return soakedOn
    ? getLaterDate(input.today, addDays(soakedOn, WET_SURFACE_DAYS + 1))
    : input.today;
}

/** An established plant can wait for the next round, and no further watering is projected. */
function planDroughtWatering(
  watering: PlannedWatering,
  plant: PlannerPlant,
  { moistUntil }: WaterBalance,
  today: string,
): PlannedTask | null {
  if (moistUntil > addDays(today, DROUGHT_NOTICE_DAYS)) return null;
  const dryOn = getLaterDate(addDaysToLastWatering(plant, 1), moistUntil);
  const dueOn = findRoundDate(dryOn, watering.wateringCycle, 'later');
  return {
    ...recordInterval(watering),
    dueOn,
    moistUntil: dryOn,
    wateringReason: 'drought',
    wateringCycle: null,
  };
}

/** Keeps what the interval alone would have asked for, from which saved waterings are counted. */
function recordInterval(watering: PlannedWatering): PlannedWatering {
  const { dueOn, wateringCycle } = watering;
  return { ...watering, intervalDueOn: dueOn, intervalDays: wateringCycle.intervalDays };
}

/** Never on or before a skipped watering. */
function addDaysToLastWatering(plant: PlannerPlant, dayCount: number): string {
  return getLaterDate(
    plant.lastWateredOn ? addDays(plant.lastWateredOn, dayCount) : plant.addedOn,
    plant.lastSkippedOn ? addDays(plant.lastSkippedOn, 1) : plant.addedOn,
  );
}
