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
