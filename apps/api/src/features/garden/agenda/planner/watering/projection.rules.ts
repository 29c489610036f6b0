import {
  addDays,
  countDaysBetween,
  findNextWateringDate,
  getLaterDate,
  MAX_HOLIDAY_DAYS,
  type WateringCycle,
} from '@plotling/contract';
import type { PlannerPlant } from '../planner-types';

/** An automatic interval is out of date by the next season, so it is projected only this far. */
const PROJECTION_DAYS = MAX_HOLIDAY_DAYS;

/** The last date for a projected watering, or null if there is no end in sight. */
export function findProjectionEnd(
  plant: PlannerPlant,
  startsOn: string,
  needsWaterOn: (date: string) => boolean,
): string | null {
  const horizon = addDays(startsOn, PROJECTION_DAYS);
  if (needsWaterOn(horizon)) return plant.hasCustomInterval ? null : horizon;

  let [lowOffset, highOffset] = [0, PROJECTION_DAYS];
  while (highOffset - lowOffset > 1) {
    const offset = Math.floor((lowOffset + highOffset) / 2);
    if (needsWaterOn(addDays(startsOn, offset))) lowOffset = offset;
    else highOffset = offset;
  }
  return addDays(startsOn, lowOffset);
}

/** Dates in `range` of the waterings that would follow the open one. */
export function projectWateringDates(
  { dueOn, wateringCycle: cycle }: { dueOn: string; wateringCycle: WateringCycle | null },
  today: string,
  range: { from: string; to: string },
): string[] {
  if (!cycle) return [];
  const dates: string[] = [];
  let date = findNextWateringDate(skipCycles(getLaterDate(dueOn, today), cycle, range.from), cycle);
  while (date !== null && date <= range.to) {
    if (date >= range.from) dates.push(date);
    date = findNextWateringDate(date, cycle);
  }
  return dates;
}

/** A cycle without an end has a fixed interval, so a distant range needs no iteration. */
function skipCycles(startsOn: string, { intervalDays, endsOn }: WateringCycle, before: string) {
  if (endsOn !== null) return startsOn;
  const cycleCount = Math.ceil(countDaysBetween(startsOn, before) / intervalDays) - 1;
  return addDays(startsOn, Math.max(0, cycleCount) * intervalDays);
}
