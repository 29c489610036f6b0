import {
  addDays,
  listWindowMonths,
  type Sowing,
  type CareSheet,
  type MonthWindow,
} from '@plotling/contract';
import { convertHemisphereMonth, getSeason } from '../../../knowledge/climate/climate.rules';
import {
  findWindowPeriods,
  getGardenWindows,
  type DatePeriod,
  type GardenWindows,
  type WindowTopic,
} from '../../../knowledge/climate/garden-windows.rules';
import { findNearestWinter } from '../../../knowledge/climate/frost-dates.rules';
import { getPlantWindows } from '../../../knowledge/climate/life-stage.rules';
import { listSowingPeriods } from '../../../knowledge/climate/sowing-periods.rules';
import { listQuestionKinds } from '../../../knowledge/species/species-catalog';
import type { Terms } from '../../../knowledge/text/terms';
import type { GardenSnapshot } from '../garden-snapshot';
import type { CareTopic } from '../question/concept-groups';
import type { Subject } from '../question/subjects';

export const TIMED_TOPICS = [
  'repot',
  'propagate',
  'divide',
  'mow',
  'prune',
  'feed',
  'mulch',
  'harvest',
  'sow',
  'planting',
  'bloom',
] as const satisfies CareTopic[];
export type TimedTopic = (typeof TIMED_TOPICS)[number];

/** When one job is done in this garden. */
export interface CareTime {
  /** A key of `assistant:windows`. */
  action: string;
  months: MonthWindow[];
  /** The next occurrences. */
  periods: DatePeriod[];
  /** True if it counts from the frost dates, so that `periods` say more than `months`. */
  isDated?: boolean;
  /** Set if it applies to one kind of the species only. */
  kind?: CareSheet;
}

/** From the same rules as the agenda. A general sheet gives its kinds' times, commonest first. */
export function listCareTimes(
  topic: TimedTopic,
  subject: Subject,
  garden: GardenSnapshot,
): CareTime[] {
  const { careSheet } = subject;
  if (!careSheet) return [];
  if (topic === 'sow' || topic === 'planting')
    return listPlantingTimes(topic, subject, careSheet, garden);
  if (topic === 'propagate')
    return listPropagationTimes('propagate', careSheet.propagation[0], garden);
  if (topic === 'prune' && careSheet.lawn) return listCareTimes('mow', subject, garden);

  const times = toCareTimes(topic, getSubjectWindows(topic, subject, careSheet, garden), garden);
  if (times.length > 0 || topic !== 'prune') return times;
  return listQuestionKinds(subject.speciesName).flatMap((kind) =>
    toCareTimes(topic, getGardenWindows(kind, topic, garden.climate), garden).map((time) => ({
      ...time,
      kind,
    })),
  );
}

export function listTimeMonths(times: CareTime[]): number[] {
  return listWindowMonths(times.flatMap(({ months }) => months));
}

/** The months that a text names, and those of the seasons that it names. */
export function listNamedMonths(
  { months, seasons }: Pick<Terms, 'months' | 'seasons'>,
  garden: GardenSnapshot,
): number[] {
  return listWindowMonths([{ from: 1, to: 12 }]).filter(
    (month) =>
      months.includes(month) ||
      seasons.includes(getSeason(`2000-${String(month).padStart(2, '0')}-01`, garden.climate)),
  );
}

export function getMonth(date: string): number {
  return Number(date.slice(5, 7));
}

function listPlantingTimes(
  topic: 'sow' | 'planting',
  subject: Subject,
  sheet: CareSheet,
  garden: GardenSnapshot,
): CareTime[] {
  const periods = sheet.sowing ? listNextSowingPeriods(sheet.sowing, garden) : [];
  const sowingTimes = [...new Set(periods.map(({ action }) => action))].map((action) => {
    const actionPeriods = periods.filter((period) => period.action === action);
    return {
      action: action === 'plantOut' ? 'planting' : action,
      months: actionPeriods.map(({ startsOn, endsOn }) => ({
        from: getMonth(startsOn),
        to: getMonth(endsOn),
      })),
      periods: actionPeriods,
      isDated: true,
    };
  });
  if (sowingTimes.length > 0 || (sheet.sowing && topic === 'sow')) return sowingTimes;
  if (topic === 'sow' && !sheet.lawn)
    return listPropagationTimes(
      'sowIndoors',
      sheet.propagation.find(({ method }) => method === 'seed'),
      garden,
    );
  const windows = getSubjectWindows(sheet.lawn ? 'repairLawn' : 'planting', subject, sheet, garden);
  return toCareTimes(sheet.lawn ? 'sowOutdoors' : 'planting', windows, garden);
}

/** Each window's earliest occurrence that has not ended. */
function listNextSowingPeriods(sowing: Sowing, { climate, today }: GardenSnapshot) {
  const years = [-365, 0, 365].map((dayCount) =>
    listSowingPeriods(sowing, findNearestWinter(climate, addDays(today, dayCount))),
  );
  return (years[0] ?? []).flatMap((_, index) => {
    const period = years
      .flatMap((periods) => periods[index] ?? [])
      .find(({ toOn }) => toOn >= today);
    return period ? { action: period.action, startsOn: period.fromOn, endsOn: period.toOn } : [];
  });
}

function listPropagationTimes(
  action: string,
  propagation: CareSheet['propagation'][number] | undefined,
  garden: GardenSnapshot,
) {
  const months = (propagation?.windows ?? []).map(({ from, to }) => ({
    from: convertHemisphereMonth(from, garden.climate),
    to: convertHemisphereMonth(to, garden.climate),
  }));
  return toCareTimes(action, { months, shiftDays: 0 }, garden);
}

function getSubjectWindows(
  topic: WindowTopic,
  { plants: [plant] }: Subject,
  careSheet: CareSheet,
  { climate }: GardenSnapshot,
) {
  return plant
    ? getPlantWindows({ careSheet, ...plant }, topic, climate)
    : getGardenWindows(careSheet, topic, climate);
}

function toCareTimes(
  action: string,
  windows: GardenWindows,
  { today }: GardenSnapshot,
): CareTime[] {
  return windows.months.length > 0
    ? [{ action, months: windows.months, periods: findWindowPeriods(windows, today) }]
    : [];
}
