import { addDays, getEarlierDate, getLaterDate } from '@plotling/contract';
import { findNearestWinter } from '../../../../knowledge/climate/frost-dates.rules';
import { isStored } from '../../../../knowledge/climate/life-stage.rules';
import {
  findWinterCare,
  type WinterAction,
  type WinterCare,
} from '../../../../knowledge/climate/winter-care.rules';
import type { PlannerInput, PlannerPlant } from '../planner-types';
import { findFirstFrostDate, listColdNights, postponePastForecast } from './cold-nights.rules';
import { createPlantPlanner, type Occurrence } from './plant-planner';

/** A date's minimum comes around dawn, so this leaves a spare day. */
const WARNING_DAYS = 2;
/** A plant goes out only if no cold night follows within this many days. */
const MILD_SPELL_DAYS = 7;
const SPRING_TASK_DAYS = 42;
const MIDWINTER_TO_SPRING_DAYS = 60;

export const planBringingIn = createAutumnPlanner('bringIn', (care, input) => {
  const [night] = listColdNights(input, care.limitC, care.period);
  return night
    ? { dueOn: addDays(night.date, -WARNING_DAYS), forecastValue: night.minC }
    : { dueOn: postponePastForecast(care.autumnOn, input) };
});

export const planWrapping = createAutumnPlanner('wrap', (care, input) => ({
  dueOn: advanceForColdNight(care, input),
}));

export const planLifting = createAutumnPlanner('lift', (care, input) => ({
  dueOn: care.followsFirstFrost
    ? findFirstFrostDate(care.autumnOn, input)
    : advanceForColdNight(care, input),
}));

export const planPuttingOut = createPlantPlanner('putOut', (plant, input) =>
  plant.summerExposure && !isStored(plant) ? planSpringReturn(plant, input) : [],
);

export const planPlantingOut = createPlantPlanner('plantOut', (plant, input) =>
  isStored(plant) || findFirstPlantingDate(plant, input) ? planSpringReturn(plant, input) : [],
);

function createAutumnPlanner(
  action: WinterAction,
  getTiming: (care: WinterCare, input: PlannerInput) => Pick<Occurrence, 'dueOn' | 'forecastValue'>,
) {
  return createPlantPlanner(action, (plant, input, fromDate) => {
    if (plant.summerExposure) return [];
    const earliestDate = getLaterDate(fromDate, plant.plantedOn ?? fromDate);
    let care = findWinterCare(plant, input.climate, earliestDate);
    if (care?.action !== action) return [];
    if (care.period.endsOn < earliestDate) {
      care = findWinterCare(plant, input.climate, addDays(care.midwinterOn, 365));
      if (!care) return [];
    }

    const { dueOn, forecastValue } = getTiming(care, input);
    return [
      {
        key: care.midwinterOn,
        dueOn: getLaterDate(dueOn, earliestDate),
        windowEndsOn: getLaterDate(care.period.endsOn, dueOn),
        forecastValue,
        staysDue: true,
        ignoresCompletion: action !== 'wrap',
      },
    ];
  });
}

function advanceForColdNight({ autumnOn, limitC, period }: WinterCare, input: PlannerInput) {
  const [night] = listColdNights(input, limitC, period);
  return night ? getEarlierDate(autumnOn, addDays(night.date, -WARNING_DAYS)) : autumnOn;
}

function planSpringReturn(plant: PlannerPlant, input: PlannerInput): Occurrence[] {
  const { today, climate } = input;
  const care = findWinterCare(plant, climate, today);
  const midwinterOn = findNearestWinter(climate, today)?.midwinterOn;
  if (!midwinterOn) return [];

  const springOn = care?.springOn ?? addDays(midwinterOn, MIDWINTER_TO_SPRING_DAYS);
  const lastColdNight = listColdNights(input, care?.limitC ?? 0, {
    startsOn: springOn,
    endsOn: addDays(getLaterDate(springOn, today), MILD_SPELL_DAYS),
  }).at(-1);
  const dueOn = lastColdNight ? addDays(lastColdNight.date, 1) : springOn;
  return [
    {
      key: midwinterOn,
      dueOn,
      windowEndsOn: addDays(dueOn, SPRING_TASK_DAYS),
      ignoresCompletion: Boolean(plant.summerExposure),
    },
  ];
}

/** Tubers that were added in winter without a planting date are in storage. Null for other plants. */
export function findFirstPlantingDate(
  plant: PlannerPlant,
  { climate, today }: PlannerInput,
): string | null {
  if (plant.careSheet?.overwintering !== 'liftAndStore' || plant.plantedOn) return null;
  const care = findWinterCare(plant, climate, today);
  if (!care || today > addDays(care.springOn, SPRING_TASK_DAYS)) return null;
  const wasAddedInStorage =
    plant.addedOn > care.period.endsOn && plant.addedOn < addDays(care.springOn, -SPRING_TASK_DAYS);
  return wasAddedInStorage ? care.springOn : null;
}
