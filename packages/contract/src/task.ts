import { z } from 'zod';
import { pruneMethodSchema } from './care-sheet-pruning';
import { CONTACT_HAZARDS } from './care-sheet-toxicity';
import { LIMITS } from './limits';
import { bulkPageQuerySchema } from './pagination';
import { plantSummarySchema } from './plant';
import { createTextSchema, dateSchema, dateTimeSchema, idSchema } from './primitives';
import { wateringCycleSchema } from './watering-cycle';

export const taskTypeSchema = z.enum([
  'water',
  'prune',
  'harvest',
  'treat',
  'check',
  'custom',
  'feed',
  'repot',
  'mulch',
  'divide',
  'mow',
  'repairLawn',
  'wrap',
  'lift',
  'plantOut',
  'bringIn',
  'putOut',
  'clear',
  'remove',
]);
export type TaskType = z.infer<typeof taskTypeSchema>;

/** How far `GET /tasks` looks ahead by default. */
export const TASK_LIST_DAYS = 14;

export const MAX_REPEAT_DAYS = 365;

export const taskRepeatSchema = z.discriminatedUnion('unit', [
  z.object({ unit: z.literal('day'), every: z.int().min(1).max(MAX_REPEAT_DAYS) }),
  z.object({ unit: z.enum(['month', 'year']), every: z.literal(1) }),
]);
export type TaskRepeat = z.infer<typeof taskRepeatSchema>;

export const taskSchema = z.object({
  id: idSchema,
  gardenId: idSchema,
  plantId: idSchema.nullable(),
  plant: plantSummarySchema.nullable(),
  type: taskTypeSchema,
  /** Why the task exists. `frost`, `blossom` and `inspection` are `check` tasks for the whole garden. */
  origin: z.enum(['interval', 'season', 'frost', 'blossom', 'inspection', 'diagnosis', 'user']),
  /** Set for `custom` tasks only. */
  title: z.string().nullable(),
  /** The zone of a `custom` task that belongs to one, and to no plant. */
  zone: z.string().nullable(),
  repeat: taskRepeatSchema.nullable(),
  /** The guide that says how to do it. */
  guideId: z.string().nullable(),
  /** Set where the task has the gardener cut or dig up a plant that harms the skin. */
  contactHazard: z.enum(CONTACT_HAZARDS).nullable(),
  /** The diagnosed problem that the task treats or checks, or that a watering waits for. */
  problem: z.string().nullable(),
  /** Set for `prune` tasks only. */
  pruneMethod: pruneMethodSchema.nullable(),
  /** True for the `harvest` task of a species that resembles a poisonous plant. */
  hasToxicLookalike: z.boolean(),
  dueOn: dateSchema,
  state: z.enum(['pending', 'done', 'snoozed', 'skipped']),
  skipReason: z.enum(['rain expected', 'ground frozen']).nullable(),
  weatherTag: z.enum(['moved for heat', 'weather unavailable']).nullable(),
  /** The forecast behind a skip, a move or a frost task: mm for rain, otherwise °C. */
  forecastValue: z.number().nullable(),
  /** The day on which a watering's soil is estimated to dry, if that affects the task. */
  moistUntil: dateSchema.nullable(),
  /** Set for a watering that returned because the rain behind its skip did not come. */
  missedRain: z.object({ forecastMm: z.number(), fallenMm: z.number() }).nullable(),
  /** Why a watering is not due by its plain interval. `round` moved it to a shared weekday. */
  wateringReason: z.enum(['soilMoist', 'soilDry', 'drought', 'rainFell', 'round']).nullable(),
  /** Null unless further waterings are projected. */
  wateringCycle: wateringCycleSchema.nullable(),
  /** Last day of a seasonal task's window, or of the cold spell. */
  windowEndsOn: dateSchema.nullable(),
  /** The plants that a frost or blossom task asks to protect. */
  frostPlants: z.array(plantSummarySchema),
  remindAt: dateTimeSchema.nullable(),
  completedAt: dateTimeSchema.nullable(),
  /** `completedAt` as the garden's local date. */
  completedOn: dateSchema.nullable(),
});
export type Task = z.infer<typeof taskSchema>;

/**
 * Open tasks match by `dueOn`, done ones by `completedOn`. Without `from`, the list has all that
 * is overdue and what was done today; `to` defaults to 14 days ahead.
 */
export const taskQuerySchema = bulkPageQuerySchema.extend({
  from: dateSchema.optional(),
  to: dateSchema.optional(),
});
export type TaskQuery = z.infer<typeof taskQuerySchema>;

export const createTaskSchema = z.object({
  title: createTextSchema(LIMITS.taskTitleLength),
  dueOn: dateSchema,
  remindAt: dateTimeSchema.nullish(),
  /** With neither `plantId` nor `zone`, it belongs to the garden. `plantId` takes precedence. */
  plantId: idSchema.nullish(),
  zone: createTextSchema(LIMITS.nameLength).nullish(),
  repeat: taskRepeatSchema.nullish(),
});
export type CreateTaskInput = z.infer<typeof createTaskSchema>;

export const updateTaskSchema = createTaskSchema.partial();
export type UpdateTaskInput = z.infer<typeof updateTaskSchema>;

/** `completedAt` is the time of the tap. It is clamped to the last 7 days, never refused. */
export const completeTaskSchema = z.object({
  completedAt: z.iso.datetime({ offset: true }).optional(),
});

export const taskBatchSchema = z.object({
  taskIds: z.array(idSchema).max(LIMITS.tasksPerBatch),
  /** Names waterings by their plants. An offline phone does not know the id of a plant's next one. */
  wateredPlantIds: z.array(idSchema).max(LIMITS.plantsPerGarden).optional(),
});
export type TaskBatchInput = z.infer<typeof taskBatchSchema>;

export const completeTaskBatchSchema = taskBatchSchema.extend(completeTaskSchema.shape);
export type CompleteTaskBatchInput = z.infer<typeof completeTaskBatchSchema>;

export const taskBatchResultSchema = z.object({
  items: z.array(taskSchema),
  /** Requested tasks that no longer exist; the others were still processed. */
  missingTaskIds: z.array(idSchema),
});
export type TaskBatchResult = z.infer<typeof taskBatchResultSchema>;

/**
 * `until` defaults to the day after the due date, or tomorrow for an overdue task. A task that is
 * already snoozed takes any date from today.
 */
export const snoozeTaskSchema = z.object({ until: dateSchema.optional() });

export const updateWateringSchema = z.object({ wateredOn: dateSchema });

/** A plant has at most one watering a day, so repeating the call changes nothing. */
export const logWateringsSchema = updateWateringSchema.extend({
  plantIds: z.array(idSchema).min(1).max(LIMITS.plantsPerGarden),
});
export type LogWateringsInput = z.infer<typeof logWateringsSchema>;
