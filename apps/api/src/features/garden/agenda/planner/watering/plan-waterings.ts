import { findRoundDate, getLaterDate } from '@plotling/contract';
import { canNeedWater } from '../../../../knowledge/climate/life-stage.rules';
import type { PlannedTask, PlannerInput, PlannerPlant, StoredTask } from '../planner-types';
import { findFirstPlantingDate } from '../seasonal/overwintering.rules';
import { createSnoozeAdjuster } from '../snooze.rules';
import { planIntervalWatering } from './interval.rules';
import { findProjectionEnd } from './projection.rules';
import { createSoilAdjuster } from './soil-watering.rules';
import { adjustForWeather } from './weather.rules';

/** The one open watering of each plant that needs water. */
export function planWaterings(input: PlannerInput): PlannedTask[] {
  const { today } = input;
  const adjustForSoil = createSoilAdjuster(input);
  const applySnooze = createSnoozeAdjuster(input);
  const storedByKey = new Map(input.openTasks.map((task) => [task.planKey, task]));

  return input.plants.flatMap((plant) => {
    if (!needsWatering(plant, input, today)) return [];

    const intervalWatering = planIntervalWatering(plant, input);
    const stored = storedByKey.get(intervalWatering.planKey);
    const baseWatering = adjustForSoil(intervalWatering, plant, stored);
    if (!baseWatering) return [];

    const dueOn = limitBackdating(baseWatering, plant, stored, today);
    if (dueOn > today && !needsWatering(plant, input, dueOn)) return [];

    const endsOn = findProjectionEnd(plant, getLaterDate(dueOn, today), (date) =>
      needsWatering(plant, input, date),
    );
    const wateringCycle = baseWatering.wateringCycle && { ...baseWatering.wateringCycle, endsOn };
    const watering = applySnooze(waitForDrySoil({ ...baseWatering, dueOn, wateringCycle }, plant));
    return adjustForWeather(watering, plant, input);
  });
}

/** A typed interval overrules a sheet that says never to water, as for a water lily in a tub. */
function needsWatering(plant: PlannerPlant, input: PlannerInput, date: string): boolean {
  const { climate } = input;
  const { careSheet, hasCustomInterval, isInGround } = plant;
  const plantingOn = isInGround && !hasCustomInterval ? findFirstPlantingDate(plant, input) : null;
  if (plantingOn && date < plantingOn) return false;
  return hasCustomInterval && careSheet?.needsWatering === false
    ? canNeedWater({ ...plant, careSheet: { ...careSheet, needsWatering: true } }, climate, date)
    : canNeedWater(plant, climate, date);
}

/** A new season or estimate never makes a watering late for days on which it was not listed. */
function limitBackdating(
  { dueOn, wateringCycle }: PlannedTask,
  plant: PlannerPlant,
  stored: StoredTask | undefined,
  today: string,
): string {
  if (dueOn >= today || plant.hasCustomInterval) return dueOn;

  const canWaitForRound = plant.exposure === 'indoor' && plant.addedOn < today && wateringCycle;
  const firstDate = canWaitForRound ? findRoundDate(today, wateringCycle, 'later') : today;
  return getLaterDate(dueOn, stored && stored.dueOn < today ? stored.dueOn : firstDate);
}

/** Postpones it to the diagnosis's follow-up. A watering since then means that the soil was dry. */
function waitForDrySoil(
  watering: PlannedTask,
  { dryingPeriod, lastWateredOn }: PlannerPlant,
): PlannedTask {
  if (!dryingPeriod || (lastWateredOn && lastWateredOn > dryingPeriod.startsOn)) return watering;
  const { problemCode, endsOn } = dryingPeriod;
  return {
    ...watering,
    problemCode,
    missedRain: null,
    wateringReason: null,
    dueOn: getLaterDate(watering.dueOn, endsOn),
  };
}
