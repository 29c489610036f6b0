import { z } from 'zod';
import { addDays } from './dates';
import { dateSchema } from './primitives';

/** ISO 8601 numbers, from Monday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
export const DEFAULT_WATERING_WEEKDAYS = [3, 7];

const SHIFTS_BY_DIRECTION = {
  // A tie goes to the later day, since more pot plants die of too much water than of too little.
  nearest: [0, 1, -1, 2, -2, 3, -3],
  earlier: [0, -1, -2, -3, -4, -5, -6],
  later: [0, 1, 2, 3, 4, 5, 6],
};

export const weekdaysSchema = z.array(z.int().min(1).max(7)).min(1).max(WEEKDAYS.length);

/** How the waterings after an open one are expected to repeat. */
export const wateringCycleSchema = z.object({
  intervalDays: z.int(),
  /** A watering moves to one of these days if that is within `maxShiftDays`. */
  weekdays: z.array(z.int()),
  maxShiftDays: z.int(),
  /** No watering is projected after this date. */
  endsOn: dateSchema.nullable(),
});
export type WateringCycle = z.infer<typeof wateringCycleSchema>;

export function getWeekday(date: string): number {
  return new Date(date).getUTCDay() || 7;
}

export function createFixedCycle(intervalDays: number): WateringCycle {
  return { intervalDays, weekdays: [], maxShiftDays: 0, endsOn: null };
}

/** The closest of the cycle's weekdays in `direction`, or `date` itself if none is close enough. */
export function findRoundDate(
  date: string,
  { weekdays, maxShiftDays }: WateringCycle,
  direction: keyof typeof SHIFTS_BY_DIRECTION = 'nearest',
): string {
  const weekday = getWeekday(date);
  const shiftDays = SHIFTS_BY_DIRECTION[direction].find(
    (shift) =>
      Math.abs(shift) <= maxShiftDays && weekdays.includes(((weekday + shift + 6) % 7) + 1),
  );
  return shiftDays ? addDays(date, shiftDays) : date;
}

/** Null after the cycle's end. */
export function findNextWateringDate(wateredOn: string, cycle: WateringCycle): string | null {
  const date = findRoundDate(addDays(wateredOn, cycle.intervalDays), cycle);
  return cycle.endsOn !== null && date > cycle.endsOn ? null : date;
}
