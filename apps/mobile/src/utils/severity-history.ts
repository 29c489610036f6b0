import { countDaysBetween, type Diagnosis, type Photo, type Severity } from '@plotling/contract';
import type { Tone } from '../constants/theme';

export const SEVERITY_TONES: Record<Severity, Tone> = {
  1: 'leaf',
  2: 'care',
  3: 'care',
  4: 'danger',
  5: 'danger',
};

interface SeverityRecord {
  id: string;
  date: string;
  severity: Severity;
  photo: Photo;
  note: string | null;
}

/** The diagnosis itself, then its checks. */
export function listSeverityRecords(diagnosis: Diagnosis): SeverityRecord[] {
  const { id, diagnosedOn, severity, photo, checks } = diagnosis;
  return [
    { id, date: diagnosedOn, severity, photo, note: null },
    ...checks.map((check) => ({ ...check, date: check.checkedOn })),
  ];
}

/**
 * Adds each record's position on the time axis, from 0 to 1. Records of the same day count as a
 * day apart, so that they never overlap.
 */
export function positionRecords(records: SeverityRecord[]) {
  let elapsedDays = 0;
  const offsetRecords = records.map((record, index) => {
    const previous = records[index - 1];
    if (previous) elapsedDays += Math.max(1, countDaysBetween(previous.date, record.date));
    return { record, dayOffset: elapsedDays };
  });
  const totalDays = Math.max(1, elapsedDays);
  return offsetRecords.map(({ record, dayOffset }) => ({
    ...record,
    position: dayOffset / totalDays,
  }));
}
