import { z } from 'zod';
import { countDaysBetween } from './dates';
import { dateSchema, dateTimeSchema, idSchema } from './primitives';
import { dailyForecastSchema } from './weather';
import { taskTypeSchema } from './task';

/** The garden's date. Offline, the app advances it from its own clock and the offset. */
export const gardenDateSchema = z.object({ today: dateSchema, utcOffsetMinutes: z.int() });
export type GardenDate = z.infer<typeof gardenDateSchema>;

export const agendaOverviewSchema = gardenDateSchema.extend({
  /** From today on; empty when the weather is unavailable. */
  forecast: z.array(dailyForecastSchema),
});
export type AgendaOverview = z.infer<typeof agendaOverviewSchema>;

const MAX_PROJECTION_DAYS = 62;

export const projectionQuerySchema = z
  .object({ from: dateSchema, to: dateSchema })
  .refine(
    ({ from, to }) => from <= to && countDaysBetween(from, to) <= MAX_PROJECTION_DAYS,
    `to must be 0 to ${MAX_PROJECTION_DAYS} days after from`,
  );
export type ProjectionQuery = z.infer<typeof projectionQuerySchema>;

/** Waterings expected after each plant's open one. They are not tasks yet. */
export const wateringProjectionSchema = z.object({
  date: dateSchema,
  plantIds: z.array(idSchema),
});
export type WateringProjection = z.infer<typeof wateringProjectionSchema>;

/** A later date of an open task that repeats. It is not a task yet. */
export const repeatProjectionSchema = wateringProjectionSchema.extend({
  type: taskTypeSchema,
  title: z.string().nullable(),
});
export type RepeatProjection = z.infer<typeof repeatProjectionSchema>;

const monthJobSchema = z.object({
  guideId: z.string(),
  /** The guide's title. */
  title: z.string(),
  /** Null for a general job that has no task. */
  type: taskTypeSchema.nullable(),
  /** The first few of the `plantCount` species that it concerns. */
  plantNames: z.array(z.string()),
  plantCount: z.int(),
});
export type MonthJob = z.infer<typeof monthJobSchema>;

/** Five to ten jobs for the month that begins on `startsOn`; none for a garden without plants. */
export const monthJobsSchema = z.object({ startsOn: dateSchema, jobs: z.array(monthJobSchema) });
export type MonthJobs = z.infer<typeof monthJobsSchema>;

/** What marks a day in the month grid. A day without a mark is left out. */
export const calendarDaySchema = z.object({
  date: dateSchema,
  /** Of the tasks that were done that day, or are due then and not skipped or overdue. */
  taskTypes: z.array(taskTypeSchema),
  /** Of the repeats of open tasks that fall on that day. */
  repeatTypes: z.array(taskTypeSchema),
  hasProjection: z.boolean(),
});
export type CalendarDay = z.infer<typeof calendarDaySchema>;

const reminderSchema = z.object({
  /** Stable across refreshes: `digest-<date>` or `task-<task id>`. */
  id: z.string(),
  kind: z.enum(['digest', 'task']),
  remindAt: dateTimeSchema,
  /** Set when `kind` is `task`. */
  taskTitle: z.string().nullable(),
});
export type Reminder = z.infer<typeof reminderSchema>;

export const remindersSchema = z.object({
  /** Reminders whose time has passed while their tasks are still open, newest first. */
  due: z.array(reminderSchema),
  /** Reminders to schedule on the device, soonest first; at most 64. */
  upcoming: z.array(reminderSchema),
});
export type Reminders = z.infer<typeof remindersSchema>;
