import { MS_PER_DAY, type DailyForecast, type GardenDate, type SoilType } from '@plotling/contract';
import type { AppContext } from '../../../context';
import { queryPreparedRows } from '../../../database/prepared-query';
import { createNotFoundError } from '../../../lib/api-error';
import { getDateAndOffset } from '../../../lib/local-time';
import type { GardenClimate } from '../../knowledge/climate/climate.rules';

/**
 * Increment when a replan stores something new. A plan that another release wrote, before or
 * during an upgrade, then has another fingerprint and is replanned.
 */
const PLAN_VERSION = 2;

/** A garden with its local date and forecast at this moment. */
export interface GardenDay extends GardenDate {
  gardenId: string;
  gardenName: string;
  ownerId: string;
  timeZone: string;
  climate: GardenClimate;
  /** From today on. */
  forecast: DailyForecast[];
  fingerprint: string;
  /** Whether the stored tasks were planned for this `fingerprint`. */
  isPlanned: boolean;
}

export interface GardenPlanRow extends GardenClimate {
  id: string;
  timeZone: string;
  weatherCell: string;
  soilType: SoilType;
  soilAwareWatering: boolean;
  forecastRevision: string | null;
  forecastExpiresAt: Date | null;
  plannedFingerprint: string | null;
}

export const GARDEN_PLAN_COLUMNS = `gardens.id, gardens."timeZone", gardens."weatherCell",
  gardens.lat, gardens."climateZone", gardens."soilType", gardens."soilAwareWatering",
  forecasts.revision AS "forecastRevision",
  forecasts."expiresAt" AS "forecastExpiresAt", agenda_plans.fingerprint AS "plannedFingerprint"`;

export const GARDEN_PLAN_TABLES = `gardens
  LEFT JOIN forecasts ON forecasts.cell = gardens."weatherCell"
  LEFT JOIN agenda_plans ON agenda_plans."gardenId" = gardens.id`;

export async function getGardenDay(context: AppContext, gardenId: string): Promise<GardenDay> {
  const [row] = await queryPreparedRows<
    GardenPlanRow & { name: string; ownerId: string; days: DailyForecast[] | null }
  >(
    context.database,
    `SELECT ${GARDEN_PLAN_COLUMNS}, gardens.name, gardens."ownerId", forecasts.days
     FROM ${GARDEN_PLAN_TABLES} WHERE gardens.id = $1`,
    [gardenId],
  );
  if (!row) throw createNotFoundError('garden', gardenId);

  const now = context.clock.now();
  const { today, utcOffsetMinutes } = getDateAndOffset(now, row.timeZone);
  const fingerprint = getPlanFingerprint(row, today);
  // Yesterday's forecast serves until the refresh job has fetched today's; an older one does not.
  const forecastAgeMs = now.getTime() - (row.forecastExpiresAt?.getTime() ?? 0);
  const usableDays = row.days && forecastAgeMs < MS_PER_DAY ? row.days : [];
  return {
    gardenId,
    gardenName: row.name,
    ownerId: row.ownerId,
    timeZone: row.timeZone,
    climate: { lat: row.lat, climateZone: row.climateZone },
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
    PLAN_VERSION,
  ].join(' ');
}
