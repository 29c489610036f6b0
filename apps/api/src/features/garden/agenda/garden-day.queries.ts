import type { DailyForecast, OptionalKind, SoilType } from '@plotling/contract';
import type { EntityManager } from 'typeorm';
import { queryPreparedRows } from '../../../database/prepared-query';
import type { GardenClimate, GardenSite } from '../../knowledge/climate/climate.rules';

export interface GardenPlanRow extends GardenClimate {
  id: string;
  timeZone: string;
  weatherCell: string;
  soilType: SoilType;
  soilAwareWatering: boolean;
  wateringWeekdays: number[];
  forecastRevision: string | null;
  forecastExpiresAt: Date | null;
  plannedFingerprint: string | null;
}

export const GARDEN_PLAN_COLUMNS = `gardens.id, gardens."timeZone", gardens."weatherCell",
  gardens.lat, gardens."climateZone", gardens."soilType", gardens."soilAwareWatering",
  gardens."wateringWeekdays", forecasts.revision AS "forecastRevision",
  forecasts."expiresAt" AS "forecastExpiresAt", agenda_plans.fingerprint AS "plannedFingerprint"`;

export const GARDEN_PLAN_TABLES = `gardens
  LEFT JOIN forecasts ON forecasts.cell = gardens."weatherCell"
  LEFT JOIN agenda_plans ON agenda_plans."gardenId" = gardens.id`;

export interface GardenDayRow extends GardenPlanRow, GardenSite {
  name: string;
  ownerId: string;
  disabledKinds: OptionalKind[];
  upkeepStartsOn: string | null;
  days: DailyForecast[] | null;
}

export const GARDEN_DAY_COLUMNS = `${GARDEN_PLAN_COLUMNS}, gardens.name, gardens."ownerId",
  gardens.lng, gardens."elevationM", gardens."disabledKinds", gardens."upkeepStartsOn",
  forecasts.days`;

export async function findGardenDayRow(
  database: EntityManager,
  gardenId: string,
): Promise<GardenDayRow | undefined> {
  const sql = `SELECT ${GARDEN_DAY_COLUMNS} FROM ${GARDEN_PLAN_TABLES} WHERE gardens.id = $1`;
  return (await queryPreparedRows<GardenDayRow>(database, sql, [gardenId]))[0];
}

/** By id. */
export function listGardenPlans(
  database: EntityManager,
  afterGardenId: string,
  limit: number,
): Promise<GardenPlanRow[]> {
  return queryPreparedRows(
    database,
    `SELECT ${GARDEN_PLAN_COLUMNS} FROM ${GARDEN_PLAN_TABLES}
     WHERE gardens.id > $1 ORDER BY gardens.id LIMIT $2`,
    [afterGardenId, limit],
  );
}
