import { addDays, type Sowing, type WeekWindow } from '@plotling/contract';
import type { GardenSite } from './climate.rules';
import { findNearestWinter, type Winter } from './frost-dates.rules';
import type { DatePeriod } from './garden-windows.rules';

/** In a garden whose winter has no frost, these days from midwinter replace the frost dates. */
const FROST_FREE_OFFSET_DAYS = { autumn: -45, cool: 20, warm: 55 };

export interface SowingPeriod extends DatePeriod {
  action: 'sowIndoors' | 'sowOutdoors' | 'plantOut';
}

/** Each window's earliest occurrence that has not ended by `date`. Empty without a winter. */
export function listSowingPeriods(sowing: Sowing, site: GardenSite, date: string): SowingPeriod[] {
  const winters = [-365, 0, 365].flatMap(
    (dayCount) => findNearestWinter(site, addDays(date, dayCount)) ?? [],
  );
  const windows = [
    ['sowIndoors', sowing.sowIndoors, sowing.season],
    ['sowOutdoors', sowing.sowOutdoors, sowing.season],
    ['sowOutdoors', sowing.autumnSowOutdoors, 'autumn'],
    ['plantOut', sowing.plantOut, sowing.season],
    ['plantOut', sowing.autumnPlantOut, 'autumn'],
  ] as const;

  return windows.flatMap(([action, weeks, reference]) => {
    if (!weeks) return [];
    const periods = winters.map((winter) => toPeriod(weeks, getReferenceDate(winter, reference)));
    const period = periods.find(({ endsOn }) => endsOn >= date);
    return period ? { action, ...period } : [];
  });
}

function getReferenceDate(
  { frost, midwinterOn }: Winter,
  reference: keyof typeof FROST_FREE_OFFSET_DAYS,
): string {
  if (!frost) return addDays(midwinterOn, FROST_FREE_OFFSET_DAYS[reference]);
  return { autumn: frost.firstOn, cool: frost.lastOn, warm: frost.safeLastOn }[reference];
}

function toPeriod({ from, to }: WeekWindow, referenceDate: string): DatePeriod {
  return { startsOn: addDays(referenceDate, from * 7), endsOn: addDays(referenceDate, to * 7) };
}
