import { addDays, getLaterDate } from '@plotling/contract';
import { findNearestWinter } from '../../../knowledge/climate/frost-dates.rules';
import { isInWindows } from '../../../knowledge/climate/garden-windows.rules';
import {
  findCropEnd,
  findCropPeriod,
  getLifeStage,
  getPlantWindows,
  isStored,
} from '../../../knowledge/climate/life-stage.rules';
import { findWinterCare, isStartedOutOfSeason } from '../../../knowledge/climate/winter-care.rules';
import {
  createPendingTask,
  type PlannedTask,
  type PlannerInput,
  type PlannerPlant,
  type StoredTask,
} from './planner-types';
import { EARLY_FROST_DAYS, type Night } from './seasonal/cold-nights.rules';
import { isKindDisabled } from './seasonal/plant-planner';

const LOOKAHEAD_DAYS = 7;
/** Protection counts for this long, so that a cold spell does not ask again every day. */
const PROTECTION_DAYS = 7;
/** Below this air minimum, the ground can freeze. Milder nights only slow a tender plant down. */
const GROUND_FROST_C = 3;
/** Young fruit is as tender as the blossom, for this long after it. */
const FRUITLET_DAYS = 21;
/** Shoots are soft from this long before the usual last frost. */
const SHOOT_DAYS = 21;
/** An ornamental plant that is taller than this cannot be covered. */
const MAX_COVERED_HEIGHT_CM = 250;

type RiskTest = (plant: PlannerPlant, night: Night, input: PlannerInput) => boolean;

export const frostPlanner = createColdNightPlanner('frost', isPlantAtRisk);
export const blossomPlanner = createColdNightPlanner('blossom', isSpringGrowthAtRisk);

/** Plans at most one task, which names every outdoor plant that the coming nights put at risk. */
function createColdNightPlanner(kind: 'frost' | 'blossom', isAtRisk: RiskTest) {
  function plan(input: PlannerInput): PlannedTask[] {
    const coldNights = findColdNights(input, isAtRisk);
    const firstNight = coldNights[0];
    if (!firstNight) return [];

    return [
      createPendingTask(kind, {
        planKey: kind,
        // A date's minimum comes around dawn, so protection is needed the evening before.
        dueOn: getLaterDate(addDays(firstNight.date, -1), input.today),
        windowEndsOn: addDays(firstNight.date, PROTECTION_DAYS),
        forecastValue: Math.min(...coldNights.map((night) => night.minC)),
        frostPlantIds: [...new Set(coldNights.flatMap((night) => night.plantIds))].sort(),
      }),
    ];
  }

  /** An open task may name a plant that was just deleted, so it is always replanned. */
  function isAffected(input: PlannerInput): boolean {
    const isOpen = input.openTasks.some((task) => task.planKey === kind);
    return isOpen || findColdNights(input, isAtRisk).length > 0;
  }

  return { scope: 'garden', plan, isAffected } as const;
}

function findColdNights(input: PlannerInput, isAtRisk: RiskTest) {
  const { today, forecast, doneTasks, climate } = input;
  const lastDate = addDays(today, LOOKAHEAD_DAYS);
  const plants = input.plants.filter((plant) => plant.exposure !== 'indoor' && !isStored(plant));
  return forecast.flatMap(({ date, minC }) => {
    if (minC === null || date < today || date > lastDate) return [];
    const protectedIds = getProtectedPlantIds(doneTasks, date);
    const plantIds = plants
      .filter((plant) => !protectedIds.has(plant.id) && isAtRisk(plant, { date, minC }, input))
      .filter((plant) => ['growing', 'dormant'].includes(getLifeStage(plant, climate, date)))
      .map((plant) => plant.id);
    return plantIds.length > 0 ? { date, minC, plantIds } : [];
  });
}

function getProtectedPlantIds(doneTasks: StoredTask[], date: string): Set<string> {
  const coveringTasks = doneTasks.filter((task) => task.windowEndsOn && task.windowEndsOn >= date);
  return new Set(coveringTasks.flatMap((task) => task.frostPlantIds ?? []));
}

function isPlantAtRisk(plant: PlannerPlant, { date, minC }: Night, input: PlannerInput): boolean {
  const { careSheet: sheet } = plant;
  if (!sheet || sheet.isWeed || minC >= sheet.minTempC) return false;
  const isCrop = sheet.overwintering === 'clear';
  if ((isCrop || plant.isInGround) && minC >= GROUND_FROST_C) return false;
  if (hasWinterTask(plant, date, input)) return false;
  return isCrop
    ? !isCropEnding(plant, date, input) && !isAwaitingSeason(plant, date, input)
    : !hasDiedBack(plant, date, input);
}

/** A tender crop that was added to an open bed in winter, undated, gets one alert before spring. */
function isAwaitingSeason(plant: PlannerPlant, date: string, { climate }: PlannerInput): boolean {
  const { careSheet: sheet, addedOn } = plant;
  if (!sheet || plant.plantedOn || !plant.isInGround || plant.exposure !== 'open') return false;
  if (date <= addDays(addedOn, LOOKAHEAD_DAYS)) return false;
  const winter = findNearestWinter(climate, date);
  if (!winter?.frost || date >= winter.frost.lastOn) return false;
  return isStartedOutOfSeason(winter, { minTempC: sheet.minTempC, startedOn: addedOn });
}

/** Between the frost dates, a herbaceous plant in a bed has no top growth to protect. */
function hasDiedBack(plant: PlannerPlant, date: string, { climate }: PlannerInput): boolean {
  if (plant.careSheet?.foliage !== 'herbaceous' || !plant.isInGround) return false;
  const frost = findNearestWinter(climate, date)?.frost;
  return frost
    ? date >= frost.earlyFirstOn &&
        date <= frost.safeLastOn &&
        (plant.plantedOn ?? '') < frost.firstOn
    : false;
}

/** Once its harvest or flowering is over, the autumn frost may take a tender crop. */
function isCropEnding(plant: PlannerPlant, date: string, { climate }: PlannerInput): boolean {
  const cropEnd = findCropEnd(plant, climate);
  if (!cropEnd?.isEndedByFrost || date < addDays(cropEnd.endsOn, -EARLY_FROST_DAYS)) return false;
  return date > (findCropPeriod(plant, 'harvest', climate)?.endsOn ?? '');
}

/** Whether wrapping, lifting or bringing in deals with that night, once for the whole winter. */
function hasWinterTask(plant: PlannerPlant, date: string, input: PlannerInput): boolean {
  const care = findWinterCare(plant, input.climate, date);
  if (!care || date < care.period.startsOn) return false;
  if (care.action === 'lift')
    return date < care.springOn && (plant.plantedOn ?? '') < care.midwinterOn;
  const skippedUntil = plant.careSettings?.skippedUntil?.[care.action] ?? '';
  if (isKindDisabled(care.action, plant, input) || skippedUntil >= date) return false;
  return date <= (care.action === 'wrap' ? care.springOn : care.period.endsOn);
}

function isSpringGrowthAtRisk(plant: PlannerPlant, { date, minC }: Night, input: PlannerInput) {
  const { careSheet: sheet } = plant;
  if (!sheet?.springFrost || minC > sheet.springFrost.tempC) return false;
  const isWorthCovering =
    sheet.harvestWindows.length > 0 || (sheet.heightCm?.max ?? 0) <= MAX_COVERED_HEIGHT_CM;
  const winter = findNearestWinter(input.climate, date);
  if (!isWorthCovering || !winter || date < winter.midwinterOn) return false;
  if (isKindDisabled('blossom', plant, input)) return false;

  if (sheet.springFrost.part === 'youngShoots') {
    const springStartsOn = addDays(winter.midwinterOn, 60);
    return date >= getLaterDate(springStartsOn, addDays(winter.frost?.lastOn ?? date, -SHOOT_DAYS));
  }
  const bloomWindows = getPlantWindows(plant, 'bloom', input.climate);
  return [date, addDays(date, -FRUITLET_DAYS)].some((day) => isInWindows(bloomWindows, day));
}
