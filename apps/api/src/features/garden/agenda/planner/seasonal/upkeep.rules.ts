import {
  addDays,
  getLaterDate,
  getPlantingDefaults,
  isEstablishedInGround,
  isPermanent,
  isPotted,
  type MonthKind,
} from '@plotling/contract';
import {
  findWindowPeriods,
  type GardenWindows,
} from '../../../../knowledge/climate/garden-windows.rules';
import {
  canNeedWater,
  getLifeStage,
  getPlantWindows,
} from '../../../../knowledge/climate/life-stage.rules';
import type { PlannerInput, PlannerPlant } from '../planner-types';
import {
  createPlantPlanner,
  findSharedDate,
  getUpkeepStart,
  listWindowOccurrences,
  type Occurrence,
} from './plant-planner';

type UpkeepKind = Exclude<MonthKind, 'prune' | 'harvest'>;

interface UpkeepRule {
  /** From `getUpkeepStart` to the first task. They differ, so that a new garden starts gradually. */
  delayDays: number;
  /** Whether the sheet's months apply. The gardener's own months always do. */
  isNeeded(plant: PlannerPlant, today: string): boolean;
  getEarliestDate?(plant: PlannerPlant): string | null;
  /** A multiple of 7. Without it, the task is due once in each window. */
  getCycleDays?(plant: PlannerPlant): number | undefined;
}

/** Fresh potting mix and a prepared bed hold nutrients for about this long. */
const FRESH_SOIL_DAYS = 42;
const NEW_LAWN_DAYS = 28;
/** A job that recurs after some years may come this much early, to stay in the same window. */
const WINDOW_TOLERANCE_DAYS = 120;

const UPKEEP_RULES: Record<UpkeepKind, UpkeepRule> = {
  feed: {
    delayDays: 7,
    isNeeded: (plant, today) =>
      plant.careSheet?.feeding?.feed !== 'none' && !(isGrownTree(plant, today) && !isCrop(plant)),
    getEarliestDate: ({ lastRepottedOn, plantedOn }) => {
      const freshSoilOn = lastRepottedOn ?? plantedOn;
      return freshSoilOn && addDays(freshSoilOn, FRESH_SOIL_DAYS);
    },
    getCycleDays: getFeedingCycleDays,
  },
  mulch: { delayDays: 14, isNeeded: needsMulch },
  repot: {
    delayDays: 28,
    isNeeded: (plant) => hasKnownPot(plant) && plant.careSheet?.overwintering !== 'clear',
    getEarliestDate: (plant) =>
      getRecurrenceDate(plant, plant.lastRepottedOn, plant.careSheet?.repotting?.everyYears),
  },
  divide: {
    delayDays: 28,
    isNeeded: (plant) => !isPotted(plant),
    getEarliestDate: (plant) =>
      getRecurrenceDate(plant, plant.lastDividedOn, plant.careSheet?.dividing?.everyYears),
  },
  mow: {
    delayDays: 1,
    isNeeded: (plant) => plant.exposure === 'open',
    getEarliestDate: ({ plantedOn }) => plantedOn && addDays(plantedOn, NEW_LAWN_DAYS),
    getCycleDays: ({ careSheet }) => ((careSheet?.lawn?.mowEveryDays ?? 7) > 7 ? 14 : 7),
  },
  repairLawn: { delayDays: 21, isNeeded: (plant) => plant.exposure === 'open' },
};

export function isUpkeepKind(kind: string): kind is UpkeepKind {
  return Object.hasOwn(UPKEEP_RULES, kind);
}

export function isUpkeepNeeded(kind: UpkeepKind, plant: PlannerPlant, today: string): boolean {
  return Boolean(plant.careSettings?.months?.[kind]) || UPKEEP_RULES[kind].isNeeded(plant, today);
}

export function createUpkeepPlanner(kind: UpkeepKind) {
  const rule = UPKEEP_RULES[kind];

  return createPlantPlanner(kind, (plant, input, fromDate) => {
    const windows = getPlantWindows(plant, kind, input.climate);
    if (windows.months.length === 0 || !isUpkeepNeeded(kind, plant, input.today)) return [];

    const delayedOn = addDays(getUpkeepStart(plant, input), rule.delayDays);
    const earliestDate = getLaterDate(delayedOn, rule.getEarliestDate?.(plant) ?? delayedOn);
    const cycleDays = rule.getCycleDays?.(plant);
    const occurrences = cycleDays
      ? listCycleOccurrences({ windows, cycleDays, fromDate, earliestDate }, plant, input)
      : listWindowOccurrences(windows, fromDate, findSharedDate(earliestDate, 7, plant, input)).map(
          (occurrence) => ({
            ...occurrence,
            dueOn: findSharedDate(occurrence.dueOn, 7, plant, input),
          }),
        );
    // A job that recurs after years is due in one of its windows only.
    return occurrences
      .filter(({ dueOn }) => canTakeUpkeep(kind, plant, input, getLaterDate(dueOn, fromDate)))
      .slice(0, kind === 'repot' || kind === 'divide' ? 1 : undefined);
  });
}

/**
 * The next dates of the cycle within the windows. Each lapses after half a cycle, so that a missed
 * one never piles up and a late one is not followed at once by the next.
 */
function listCycleOccurrences(
  schedule: { windows: GardenWindows; cycleDays: number; fromDate: string; earliestDate: string },
  plant: PlannerPlant,
  input: PlannerInput,
): Occurrence[] {
  const { windows, cycleDays, fromDate, earliestDate } = schedule;
  const openDays = Math.floor(cycleDays / 2);
  const isAfterSkip = fromDate > input.today;
  const firstDate = getLaterDate(addDays(fromDate, isAfterSkip ? 0 : -openDays), earliestDate);
  // The agenda lists two weeks, in which a weekly task can be completed three times.
  const cycleOffsets = cycleDays === 7 ? [0, 1, 2, 3] : [0, 1, 2];

  return findWindowPeriods(windows, firstDate).flatMap(({ startsOn, endsOn }) => {
    const nextDate = findSharedDate(getLaterDate(startsOn, firstDate), cycleDays, plant, input);
    return cycleOffsets
      .map((offset) => addDays(nextDate, offset * cycleDays))
      .filter((dueOn) => dueOn <= endsOn)
      .map((dueOn) => ({
        key: dueOn,
        dueOn,
        windowEndsOn: addDays(dueOn, openDays),
        repeat: { every: cycleDays, unit: 'day' as const, startsOn: dueOn, endsOn },
      }));
  });
}

/** Rounds the sheet's interval to a shared cycle, rather up than down: too much feed does harm. */
function getFeedingCycleDays(plant: PlannerPlant): number | undefined {
  const everyDays = plant.careSheet ? plant.careSheet.feeding?.everyDays : 28;
  if (!everyDays) return undefined;
  if (everyDays >= 45) return 56;
  if (plant.exposure === 'indoor') return 28;
  if (isPotted(plant)) return everyDays <= 14 ? 14 : 28;
  if (isPermanent(plant.careSheet)) return 56;
  return everyDays <= 10 ? 14 : 28;
}

function canTakeUpkeep(kind: UpkeepKind, plant: PlannerPlant, input: PlannerInput, date: string) {
  if (kind !== 'feed') return getLifeStage(plant, input.climate, date) !== 'finished';
  // Feed scorches roots that are rotting or dry.
  return !plant.dryingPeriod && canNeedWater(plant, input.climate, date);
}

/** Film garden in 0.2.0 stored even trees as not in the ground. Such plants have no `potSize`. */
function hasKnownPot(plant: PlannerPlant): boolean {
  const { careSheet, exposure, potSize } = plant;
  return (
    isPotted(plant) && (potSize !== null || !getPlantingDefaults(careSheet, exposure).isInGround)
  );
}

/** A grown shrub shades its own roots, unless it is a hungry or thirsty one. */
function needsMulch(plant: PlannerPlant, today: string): boolean {
  const { careSheet: sheet } = plant;
  if (isPotted(plant) || isGrownTree(plant, today)) return false;
  if (!isEstablishedInGround(plant, sheet, today)) return true;
  return isCrop(plant) || sheet?.feeding?.feed === 'rose' || sheet?.droughtTolerance === 'low';
}

/** A plant that came without a date is taken to have had its pot or place for a year. */
function getRecurrenceDate(plant: PlannerPlant, lastDoneOn?: string | null, everyYears = 1) {
  const knownDate = lastDoneOn ?? plant.plantedOn;
  const yearCount = knownDate ? everyYears : everyYears - 1;
  return addDays(knownDate ?? plant.addedOn, yearCount * 365 - WINDOW_TOLERANCE_DAYS);
}

function isGrownTree(plant: PlannerPlant, today: string): boolean {
  const { careSheet: sheet } = plant;
  const isTree = sheet?.growthForm === 'tree' || sheet?.growthForm === 'conifer';
  return isTree && isEstablishedInGround(plant, sheet, today);
}

function isCrop({ careSheet }: PlannerPlant): boolean {
  return Boolean(careSheet?.harvestWindows.length);
}
