import { MS_PER_DAY, type DailyForecast, type GardenDate } from '@plotling/contract';
import type { AppContext } from '../../../context';
import { createNotFoundError } from '../../../lib/api-error';
import { getDateAndOffset } from '../../../lib/local-time';
import type { GardenSite } from '../../knowledge/climate/climate.rules';
import { findGardenDayRow, type GardenDayRow, type GardenPlanRow } from './garden-day.queries';

/**
 * Increment when a replan stores something new. A plan that another release wrote, before or
 * during an upgrade, then has another fingerprint and is replanned.
 */
const PLAN_VERSION = 6;

/** A garden with its local date and forecast at this moment. */
export interface GardenDay
  extends GardenDate, Pick<GardenDayRow, 'disabledKinds' | 'upkeepStartsOn'> {
  gardenId: string;
  gardenName: string;
  ownerId: string;
  timeZone: string;
  climate: GardenSite;
  /** From today on. */
  forecast: DailyForecast[];
  fingerprint: string;
  /** Whether the stored tasks were planned for this `fingerprint`. */
  isPlanned: boolean;
}

export async function getGardenDay(context: AppContext, gardenId: string): Promise<GardenDay> {
  const row = await findGardenDayRow(context.database, gardenId);
  if (!row) throw createNotFoundError('garden', gardenId);
  return toGardenDay(row, context.clock.now());
}

export function toGardenDay(row: GardenDayRow, now: Date): GardenDay {
  const { today, utcOffsetMinutes } = getDateAndOffset(now, row.timeZone);
  const fingerprint = getPlanFingerprint(row, today);
  // Yesterday's forecast serves until the refresh job has fetched today's; an older one does not.
  const forecastAgeMs = now.getTime() - (row.forecastExpiresAt?.getTime() ?? 0);
  const usableDays = row.days && forecastAgeMs < MS_PER_DAY ? row.days : [];
  return {
    gardenId: row.id,
    gardenName: row.name,
    ownerId: row.ownerId,
    timeZone: row.timeZone,
    climate: {
      lat: row.lat,
      lng: row.lng,
      elevationM: row.elevationM,
      climateZone: row.climateZone,
    },
    disabledKinds: row.disabledKinds,
    upkeepStartsOn: row.upkeepStartsOn,
    today,
    utcOffsetMinutes,
    forecast: usableDays.filter((day) => day.date >= today),
    fingerprint,
    isPlanned: fingerprint === row.plannedFingerprint,
  };
}

/** Covers the planner inputs that change without a write to a plant or a task. */
export function getPlanFingerprint(garden: GardenPlanRow, today: string): string {
  const hemisphere = garden.lat >= 0 ? 'north' : 'south';
  return [
    today,
    garden.forecastRevision,
    garden.climateZone,
    hemisphere,
    garden.soilType,
    garden.soilAwareWatering,
    garden.wateringWeekdays,
    PLAN_VERSION,
  ].join(' ');
}
