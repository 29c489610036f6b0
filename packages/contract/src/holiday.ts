import { z } from 'zod';
import { countDaysBetween } from './dates';
import { dateSchema } from './primitives';
import { taskSchema } from './task';

export const MAX_HOLIDAY_DAYS = 60;

/** Both dates are included. */
export const holidayDatesSchema = z
  .object({ startsOn: dateSchema, endsOn: dateSchema })
  .refine(
    ({ startsOn, endsOn }) =>
      startsOn <= endsOn && countDaysBetween(startsOn, endsOn) < MAX_HOLIDAY_DAYS,
    `endsOn must be 0 to ${MAX_HOLIDAY_DAYS - 1} days after startsOn`,
  );
export type HolidayDates = z.infer<typeof holidayDatesSchema>;

const holidayLinkSchema = z.object({
  url: z.string(),
  startsOn: dateSchema,
  endsOn: dateSchema,
  /** The latest tasks that were completed through the link, newest first. */
  completedTasks: z.array(taskSchema),
});
export type HolidayLink = z.infer<typeof holidayLinkSchema>;

export const holidayLinkStatusSchema = z.object({
  /** Null when the garden has none, or it has expired. */
  link: holidayLinkSchema.nullable(),
  /** What was done through an expired link, until a new link replaces it. */
  endedHoliday: holidayLinkSchema.omit({ url: true }).optional(),
});
export type HolidayLinkStatus = z.infer<typeof holidayLinkStatusSchema>;
