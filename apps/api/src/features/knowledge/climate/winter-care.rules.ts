import { addDays, getEarlierDate, getLaterDate } from '@plotling/contract';
import type { GardenSite } from './climate.rules';
import { findNearestWinter, getColdPeriod, type Winter } from './frost-dates.rules';
import type { DatePeriod } from './garden-windows.rules';
import type { GardenPlant } from './life-stage.rules';

export type WinterAction = 'wrap' | 'lift' | 'bringIn';

/** What gets a plant through one winter. Its dates are estimates, which a forecast overrides. */
export interface WinterCare {
  action: WinterAction;
  midwinterOn: string;
  /** A night at or below this calls for the action. */
  limitC: number;
  autumnOn: string;
  /** True if the action comes after the first frost, and not before a cold night. */
  followsFirstFrost: boolean;
  /** The dates on which the action makes sense. */
  period: DatePeriod;
  /** From this date, the plant is safe outdoors again. */
  springOn: string;
}

type WinterSchedule = Omit<WinterCare, 'action' | 'midwinterOn'>;
type Planting = { minTempC: number; isInGround: boolean };

/** A plant comes in before a night reaches its limit, since a forecast is not exact. */
const SAFETY_MARGIN_C = 1;
/** Even a tropical houseplant takes single summer nights down to this. */
const MAX_LIMIT_C = 10;
/** Soil keeps roots and tubers this much warmer than the air. */
const SOIL_INSULATION_C = 6;
/** A plant is this much less hardy in a pot, whose root ball freezes through. */
const POT_PENALTY_C = 3;
const MAX_FROST_TOLERANT_LIMIT_C = 2;
const EARLY_COLD_DAYS = 28;
const WRAPPING_DAYS_AFTER_FIRST_FROST = 28;
/** After that, the ground is frozen or the tubers are lost. */
const LIFTING_DAYS_AFTER_FIRST_FROST = 45;

/** For the winter nearest to `date`. Null for a plant that needs nothing in this garden. */
export function findWinterCare(
  plant: GardenPlant & { isInGround: boolean },
  site: GardenSite,
  date: string,
): WinterCare | null {
  const { careSheet, isInGround } = plant;
  const rule = careSheet?.overwintering && RULES[careSheet.overwintering];
  if (!rule || (plant.summerExposure ?? plant.exposure) === 'indoor') return null;
  const winter = findNearestWinter(site, date);
  const schedule = winter && rule.schedule(winter, { minTempC: careSheet.minTempC, isInGround });
  return schedule && { ...schedule, action: rule.action, midwinterOn: winter.midwinterOn };
}

const RULES = {
  protect: { action: 'wrap', schedule: scheduleWrapping },
  liftAndStore: { action: 'lift', schedule: scheduleLifting },
  bringIn: { action: 'bringIn', schedule: scheduleBringingIn },
  hardy: null,
  clear: null,
} as const;

function scheduleWrapping(winter: Winter, planting: Planting): WinterSchedule | null {
  const { frost, midwinterOn } = winter;
  const limitC = Math.min(planting.minTempC + (planting.isInGround ? 0 : POT_PENALTY_C), -2);
  if (!frost || winter.minC >= limitC) return null;
  return {
    limitC,
    autumnOn: getEarlierDate(
      addDays(frost.firstOn, WRAPPING_DAYS_AFTER_FIRST_FROST),
      addDays(midwinterOn, -EARLY_COLD_DAYS),
    ),
    followsFirstFrost: false,
    period: { startsOn: frost.earlyFirstOn, endsOn: addDays(midwinterOn, EARLY_COLD_DAYS) },
    springOn: frost.lastOn,
  };
}

function scheduleLifting(winter: Winter, planting: Planting): WinterSchedule | null {
  const limitC = Math.min(planting.minTempC, MAX_LIMIT_C);
  const coldPeriod = getColdPeriod(winter, Math.max(limitC, 0));
  const survivesOutdoors = winter.minC >= limitC - (planting.isInGround ? SOIL_INSULATION_C : 2);
  if (!coldPeriod || survivesOutdoors) return null;

  const firstFrostOn = limitC <= MAX_FROST_TOLERANT_LIMIT_C ? winter.frost?.firstOn : undefined;
  const autumnOn = firstFrostOn ?? addDays(coldPeriod.startsOn, EARLY_COLD_DAYS);
  return {
    limitC,
    autumnOn,
    followsFirstFrost: firstFrostOn !== undefined,
    period: {
      startsOn: addDays(coldPeriod.startsOn, -EARLY_COLD_DAYS),
      endsOn: addDays(autumnOn, LIFTING_DAYS_AFTER_FIRST_FROST),
    },
    springOn: coldPeriod.endsOn,
  };
}

function scheduleBringingIn(winter: Winter, planting: Planting): WinterSchedule | null {
  const limitC = Math.min(planting.minTempC + SAFETY_MARGIN_C, MAX_LIMIT_C);
  const coldPeriod = getColdPeriod(winter, limitC - SAFETY_MARGIN_C);
  // Nobody digs up a lemon tree for a few cold nights; the frost task has it covered instead.
  const staysPlanted = planting.isInGround && winter.minC >= limitC - SOIL_INSULATION_C - 2;
  if (!coldPeriod || staysPlanted) return null;
  return {
    limitC,
    autumnOn: coldPeriod.startsOn,
    followsFirstFrost: false,
    period: {
      startsOn: addDays(coldPeriod.startsOn, limitC < MAX_LIMIT_C ? -EARLY_COLD_DAYS : 0),
      endsOn: getLaterDate(
        addDays(winter.midwinterOn, 14),
        addDays(coldPeriod.endsOn, -EARLY_COLD_DAYS),
      ),
    },
    springOn: coldPeriod.endsOn,
  };
}
