import { z } from 'zod';
import { monthWindowsSchema } from './care-sheet-ranges';
import { dateSchema } from './primitives';

export const lifeStageSchema = z.enum(['planned', 'growing', 'dormant', 'finished']);
export type LifeStage = z.infer<typeof lifeStageSchema>;

/** The kinds of task whose months a gardener can change for a plant. */
export const MONTH_KINDS = [
  'feed',
  'prune',
  'harvest',
  'repot',
  'mulch',
  'divide',
  'mow',
  'repairLawn',
] as const;
export type MonthKind = (typeof MONTH_KINDS)[number];

/** The kinds of task that a gardener can skip for a year, or switch off. */
export const OPTIONAL_KINDS = [
  ...MONTH_KINDS,
  'wrap',
  'lift',
  'bringIn',
  'blossom',
  'clear',
  'remove',
] as const;
export const optionalKindSchema = z.enum(OPTIONAL_KINDS);
export type OptionalKind = z.infer<typeof optionalKindSchema>;

/** Where a plant's year differs from its care sheet's, by the gardener's choice. */
export const plantCareSettingsSchema = z.object({
  disabledKinds: z.array(optionalKindSchema).optional(),
  /** No task of the kind is due up to and including the date. */
  skippedUntil: z.partialRecord(optionalKindSchema, dateSchema).optional(),
  /** Calendar months in the garden, which are neither flipped nor shifted. */
  months: z.partialRecord(z.enum(MONTH_KINDS), monthWindowsSchema).optional(),
});
export type PlantCareSettings = z.infer<typeof plantCareSettingsSchema>;

const monthListSchema = z.array(z.int().min(1).max(12)).max(12);

const carePlanEntrySchema = z.object({
  kind: optionalKindSchema,
  isEnabled: z.boolean(),
  isEnabledInGarden: z.boolean(),
  /** Null for a kind that follows the weather or the plant's life. */
  months: monthListSchema.nullable(),
  hasOwnMonths: z.boolean(),
  skippedUntil: dateSchema.nullable(),
});
export type CarePlanEntry = z.infer<typeof carePlanEntrySchema>;

/** The kinds of task that a plant gets through the year, besides watering. */
export const carePlanSchema = z.object({ entries: z.array(carePlanEntrySchema) });
export type CarePlan = z.infer<typeof carePlanSchema>;

export const updateCarePlanSchema = z.object({
  kind: optionalKindSchema,
  isEnabled: z.boolean().optional(),
  /** Null returns to the care sheet's months. */
  months: monthListSchema.min(1).nullish(),
  /** Null ends a skip. */
  skippedUntil: z.null().optional(),
});
export type UpdateCarePlanInput = z.infer<typeof updateCarePlanSchema>;

/** Whether a plant ends after one season is a fact about it, so `clear` has no garden-wide switch. */
const gardenKindSchema = optionalKindSchema.exclude(['clear']);
export const GARDEN_KINDS = gardenKindSchema.options;

export const gardenCareSettingsSchema = z.object({ disabledKinds: z.array(optionalKindSchema) });
export type GardenCareSettings = z.infer<typeof gardenCareSettingsSchema>;

export const updateGardenCareSchema = z.object({ kind: gardenKindSchema, isEnabled: z.boolean() });
export type UpdateGardenCareInput = z.infer<typeof updateGardenCareSchema>;

const monthAndDaySchema = z
  .string()
  .regex(/^\d\d-\d\d$/)
  .nullable();

/** Estimates as `MM-DD`; all are null where most winters have no frost. */
export const frostDatesSchema = z.object({
  /** The median dates. */
  lastFrost: monthAndDaySchema,
  firstFrost: monthAndDaySchema,
  /** Nine years in ten have no frost from the first of these dates to the second. */
  safeLastFrost: monthAndDaySchema,
  earlyFirstFrost: monthAndDaySchema,
});
export type FrostDates = z.infer<typeof frostDatesSchema>;
