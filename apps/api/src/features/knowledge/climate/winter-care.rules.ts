import {
  addDays,
  getEarlierDate,
  getLaterDate,
  type CareSheet,
  type PotSize,
} from '@plotling/contract';
import type { GardenSite } from './climate.rules';
import { findNearestWinter, getColdPeriod, type Winter } from './frost-dates.rules';
import type { DatePeriod } from './garden-windows.rules';
import type { GardenPlant } from './life-stage.rules';

export type WinterAction = 'wrap' | 'lift' | 'bringIn';

/** What gets a plant through one winter. Its dates are estimates, which a forecast overrides. */
export interface WinterCare {
  action: WinterAction;
  /** The sheet's method, or the one that replaces it for this planting. */
  method: 'protect' | 'liftAndStore' | 'bringIn';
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

type WinterSchedule = Omit<WinterCare, 'action' | 'method' | 'midwinterOn'>;
type Planting = {
  minTempC: number;
  isInGround: boolean;
  isEstablished?: boolean;
  startedOn: string;
};

/** A plant comes in before a night reaches its limit, since a forecast is not exact. */
const SAFETY_MARGIN_C = 1;
/** Even a tropical houseplant takes single summer nights down to this. */
const MAX_LIMIT_C = 10;
/** Soil keeps roots and tubers this much warmer than the air. */
const SOIL_INSULATION_C = 6;
/** A plant is this much less hardy in a pot, whose root ball freezes through. */
const POT_PENALTY_C = 3;
/** Below this, even the hardiest plant's roots are harmed in a bare pot. */
const MIN_POT_LIMIT_C = -15;
const MAX_FROST_TOLERANT_LIMIT_C = 2;
const EARLY_COLD_DAYS = 28;
const WRAPPING_DAYS_AFTER_FIRST_FROST = 28;
/** After that, the ground is frozen or the tubers are lost. */
const LIFTING_DAYS_AFTER_FIRST_FROST = 45;
/** A tender crop that is started this long before the last frost can be covered until then. */
const EARLY_PLANTING_DAYS = 42;

/** For the winter nearest to `date`. Null for a plant that needs nothing in this garden. */
export function findWinterCare(
  plant: GardenPlant & { isInGround: boolean; potSize?: PotSize | null; isEstablished?: boolean },
  site: GardenSite,
  date: string,
): WinterCare | null {
  const { careSheet, isInGround, isEstablished } = plant;
  if (!careSheet?.overwintering || careSheet.isWeed) return null;
  if (careSheet.overwintering === 'hardy' && (isInGround || !plant.potSize)) return null;
  if ((plant.summerExposure ?? plant.exposure) === 'indoor') return null;
  const winter = findNearestWinter(site, date);
  if (!winter) return null;

  const startedOn = plant.plantedOn ?? plant.addedOn;
  const planting = { minTempC: careSheet.minTempC, isInGround, isEstablished, startedOn };
  const method = chooseWinterMethod(careSheet.overwintering, winter, planting);
  if (!method) return null;
  const { action, schedule } = RULES[method];
  const dates = schedule(winter, planting);
  return dates && { ...dates, action, method, midwinterOn: winter.midwinterOn };
}

/** Whether a crop that frost kills was started between the first frost and early spring. */
export function isStartedOutOfSeason(
  { frost }: Winter,
  { minTempC, startedOn }: Pick<Planting, 'minTempC' | 'startedOn'>,
): boolean {
  if (!frost || minTempC < 0) return false;
  return startedOn > frost.firstOn && startedOn < addDays(frost.lastOn, -EARLY_PLANTING_DAYS);
}

function chooseWinterMethod(
  sheetMethod: NonNullable<CareSheet['overwintering']>,
  winter: Winter,
  planting: Planting,
): WinterCare['method'] | null {
  const { minTempC, isInGround, isEstablished } = planting;
  if (sheetMethod === 'hardy') return 'protect';
  if (sheetMethod === 'clear') {
    return !isInGround && isStartedOutOfSeason(winter, planting) ? 'bringIn' : null;
  }
  const isNearlyHardy = winter.minC >= getBringInLimit(minTempC) - SOIL_INSULATION_C - 2;
  const canStayPlanted = isInGround && (isEstablished || isNearlyHardy);
  return sheetMethod === 'bringIn' && canStayPlanted ? 'protect' : sheetMethod;
}

function getBringInLimit(minTempC: number): number {
  return Math.min(minTempC + SAFETY_MARGIN_C, MAX_LIMIT_C);
}

const RULES = {
  protect: { action: 'wrap', schedule: scheduleWrapping },
  liftAndStore: { action: 'lift', schedule: scheduleLifting },
  bringIn: { action: 'bringIn', schedule: scheduleBringingIn },
} as const;

function scheduleWrapping(winter: Winter, planting: Planting): WinterSchedule | null {
  const { frost, midwinterOn } = winter;
  const potLimitC = Math.max(planting.minTempC + POT_PENALTY_C, MIN_POT_LIMIT_C);
  const limitC = Math.min(planting.isInGround ? planting.minTempC : potLimitC, -2);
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
  const limitC = getBringInLimit(planting.minTempC);
  const coldPeriod = getColdPeriod(winter, limitC - SAFETY_MARGIN_C);
  if (!coldPeriod) return null;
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
