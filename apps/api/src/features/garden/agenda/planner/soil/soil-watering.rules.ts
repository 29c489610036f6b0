import { addDays, getLaterDate, RAIN_SKIP_MM } from '@plotling/contract';
import type { GardenSoil, PlannedTask, PlannerInput, PlannerPlant } from '../planner-types';
import { adjustForWeather, planWatering, waitForDrySoil } from '../watering.rules';
import { createSnoozeAdjuster } from '../snooze.rules';
import { estimateMoisture, getSoilConditions } from './moisture.rules';
import { isListedCrop } from './water-properties';

/** Each plant's one open watering. */
export function planWaterings(input: PlannerInput): PlannedTask[] {
  const planBaseWatering = createWateringPlanner(input);
  const applySnooze = createSnoozeAdjuster(input);
  return input.plants.map((plant) => {
    const watering = applySnooze(waitForDrySoil(planBaseWatering(plant), plant));
    return adjustForWeather(watering, plant, input);
  });
}

/** Returns a function that plans a plant's watering from its interval and the past weather. */
function createWateringPlanner({
  today,
  climate,
  soil,
}: PlannerInput): (plant: PlannerPlant) => PlannedTask {
  if (!soil) return planWatering;
  const conditions = getSoilConditions({ today, climate, soil });

  return (plant) => {
    const watering = { ...planWatering(plant), ...findMissedRain(plant, soil) };
    const estimate = estimateMoisture(plant, conditions);
    if (estimate.status !== 'estimated') return watering;

    const { moistUntil } = estimate;
    if (!soil.soilAwareWatering && moistUntil <= watering.dueOn) return watering;

    return {
      ...watering,
      dueOn: soil.soilAwareWatering
        ? getLaterDate(getEarliestDueDate(plant, watering.dueOn), moistUntil)
        : watering.dueOn,
      moistUntil,
      intervalDueOn: watering.dueOn,
      intervalDays: plant.wateringEveryDays,
    };
  };
}

/** Default crop figures would overwater a drought-tolerant plant, so its interval is a minimum. */
function getEarliestDueDate(plant: PlannerPlant, intervalDueOn: string): string {
  return isListedCrop(plant.careSheet)
    ? planWatering({ ...plant, wateringEveryDays: 1 }).dueOn
    : intervalDueOn;
}

/** A watering that was skipped for rain returns the next day if too little fell for a skip. */
function findMissedRain(
  { exposure, lastSkippedOn, lastSkipForecastMm, lastWateredOn }: PlannerPlant,
  { weatherSeries }: GardenSoil,
): Pick<PlannedTask, 'dueOn' | 'missedRain'> | null {
  if (exposure !== 'open' || lastSkippedOn === null || lastSkipForecastMm === null) return null;
  if (lastWateredOn !== null && lastWateredOn >= lastSkippedOn) return null;

  const fallenMm = weatherSeries.find((day) => day.date === lastSkippedOn)?.precipMm ?? null;
  if (fallenMm === null || fallenMm >= RAIN_SKIP_MM) return null;
  return {
    dueOn: addDays(lastSkippedOn, 1),
    missedRain: { forecastMm: lastSkipForecastMm, fallenMm },
  };
}
