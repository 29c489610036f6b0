import { z } from 'zod';

const monthSchema = z.int().min(1).max(12);

/** Inclusive month range. `from > to` wraps over the end of the year. */
export const monthWindowSchema = z.strictObject({ from: monthSchema, to: monthSchema });
export type MonthWindow = z.infer<typeof monthWindowSchema>;

export const monthWindowsSchema = z.array(monthWindowSchema);

/** Inclusive range, in the unit that its field names. */
export const valueRangeSchema = z
  .strictObject({ min: z.number(), max: z.number() })
  .refine(({ min, max }) => min <= max, 'min must not exceed max');
export type ValueRange = z.infer<typeof valueRangeSchema>;

export function listWindowMonths(windows: MonthWindow[]): number[] {
  return windows.flatMap(({ from, to }) =>
    Array.from(
      { length: ((to - from + 12) % 12) + 1 },
      (_, offset) => ((from + offset - 1) % 12) + 1,
    ),
  );
}

/** Joins consecutive months into windows, also over the new year. */
export function groupMonths(months: number[]): MonthWindow[] {
  const monthSet = new Set(months);
  if (monthSet.size === 12) return [{ from: 1, to: 12 }];
  const firstMonths = [...monthSet].filter((month) => !monthSet.has(((month + 10) % 12) + 1));
  return firstMonths
    .sort((first, second) => first - second)
    .map((from) => {
      let to = from;
      while (monthSet.has((to % 12) + 1)) to = (to % 12) + 1;
      return { from, to };
    });
}
