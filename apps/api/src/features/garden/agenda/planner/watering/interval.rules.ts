import {
  addDays,
  createFixedCycle,
  findRoundDate,
  getAutomaticInterval,
  getLaterDate,
  wasEstablishedWhenAdded,
  type Exposure,
  type WateringCycle,
} from '@plotling/contract';
import { getSeason } from '../../../../knowledge/climate/climate.rules';
import { isInWinterRest } from '../../../../knowledge/climate/life-stage.rules';
import {
  createPendingTask,
  type PlannedTask,
  type PlannerInput,
  type PlannerPlant,
} from '../planner-types';
import { findLastSoakingDate, findMissedRain } from './past-rain.rules';

export type PlannedWatering = PlannedTask & { wateringCycle: WateringCycle };

/** The share of its interval by which a watering may move. Indoors, a weekly one reaches any day. */
const MAX_SHIFT_SHARES: Record<Exposure, number> = { indoor: 3 / 7, covered: 1 / 4, open: 1 / 4 };
/** Rain may not have reached a new plant's roots, so it postpones the first watering only so long. */
const MAX_FIRST_WATERING_DELAY_DAYS = 4;

export function getCurrentInterval(
  plant: PlannerPlant,
  { today, climate }: Pick<PlannerInput, 'today' | 'climate'>,
): number {
  if (plant.hasCustomInterval) return plant.wateringEveryDays;
  const season = isInWinterRest(plant, climate, today) ? 'winter' : getSeason(today, climate);
  return getAutomaticInterval(plant, plant.careSheet, { today, season });
}

/** The shared days are weekdays, so that no plant's watering depends on another's. */
export function createRoundCycle(
  intervalDays: number,
  { exposure }: PlannerPlant,
  { soil }: PlannerInput,
): WateringCycle {
  const maxShiftDays = Math.floor(intervalDays * MAX_SHIFT_SHARES[exposure]);
  return { intervalDays, weekdays: soil?.wateringWeekdays ?? [], maxShiftDays, endsOn: null };
}

/** The plant's watering by its interval and the rain that fell. */
export function planIntervalWatering(plant: PlannerPlant, input: PlannerInput): PlannedWatering {
  const intervalDays = getCurrentInterval(plant, input);
  const intervalStart = getIntervalStart(plant);
  const watering = {
    ...createPendingTask('water', {
      planKey: `water:${plant.id}`,
      plantId: plant.id,
      dueOn: intervalStart
        ? addDays(intervalStart, intervalDays)
        : getFirstDueDate(plant, intervalDays),
    }),
    wateringCycle: plant.hasCustomInterval
      ? createFixedCycle(intervalDays)
      : createRoundCycle(intervalDays, plant, input),
    ...findMissedRain(plant, input),
  };
  if (plant.hasCustomInterval) return watering;

  const postponed = postponeAfterRain(watering, plant, input);
  return postponed.missedRain || isAwaitingFirstWatering(plant)
    ? postponed
    : moveToRound(postponed);
}

/** The last done or skipped watering, unless the plant was planted after it. */
export function getIntervalStart(plant: PlannerPlant): string | null {
  const date = getLaterDate(plant.lastWateredOn ?? '', plant.lastSkippedOn ?? '');
  return date && date >= (plant.plantedOn ?? date) ? date : null;
}

export function isAwaitingFirstWatering(plant: PlannerPlant): boolean {
  return getIntervalStart(plant) === null && !wasEstablishedWhenAdded(plant, plant.careSheet);
}

/** A plant that was cared for before it was added is taken to be halfway through its interval. */
function getFirstDueDate(plant: PlannerPlant, intervalDays: number): string {
  return wasEstablishedWhenAdded(plant, plant.careSheet) && !plant.hasCustomInterval
    ? addDays(plant.addedOn, Math.floor(intervalDays / 2))
    : getLaterDate(plant.addedOn, plant.plantedOn ?? plant.addedOn);
}

function postponeAfterRain(
  watering: PlannedWatering,
  plant: PlannerPlant,
  input: PlannerInput,
): PlannedWatering {
  const soakedOn = plant.exposure === 'open' ? findLastSoakingDate(input) : null;
  if (!soakedOn) return watering;

  const { intervalDays } = watering.wateringCycle;
  const maxDelayDays = isAwaitingFirstWatering(plant) ? MAX_FIRST_WATERING_DELAY_DAYS : Infinity;
  const dueOn = addDays(soakedOn, Math.min(intervalDays, maxDelayDays));
  return dueOn > watering.dueOn
    ? { ...watering, dueOn, missedRain: null, wateringReason: 'rainFell' }
    : watering;
}

function moveToRound(watering: PlannedWatering): PlannedWatering {
  const dueOn = findRoundDate(watering.dueOn, watering.wateringCycle);
  return dueOn === watering.dueOn
    ? watering
    : { ...watering, dueOn, wateringReason: watering.wateringReason ?? 'round' };
}
