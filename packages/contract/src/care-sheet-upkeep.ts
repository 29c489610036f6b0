import { z } from 'zod';
import { monthWindowsSchema } from './care-sheet-ranges';

/** `none` states that the plant does better unfed. */
export const FEED_TYPES = [
  'none',
  'compost',
  'balanced',
  'highPotash',
  'highNitrogen',
  'ericaceous',
  'rose',
  'citrus',
  'lawn',
  'houseplant',
  'orchid',
  'cactus',
] as const;
export type FeedType = (typeof FEED_TYPES)[number];

export const feedingSchema = z.strictObject({
  feed: z.enum(FEED_TYPES),
  windows: monthWindowsSchema,
  /** Absent: once in each window. */
  everyDays: z.int().min(7).max(90).optional(),
});

/** A job that is due once in `everyYears`, in one of its windows. */
export const multiYearJobSchema = z.strictObject({
  everyYears: z.int().min(1).max(10),
  windows: monthWindowsSchema.min(1),
});

export const PROPAGATION_METHODS = [
  'seed',
  'division',
  'offsets',
  'runners',
  'stemCutting',
  'leafCutting',
  'softwoodCutting',
  'semiRipeCutting',
  'hardwoodCutting',
  'rootCutting',
  'layering',
  'airLayering',
  'grafting',
] as const;
export type PropagationMethod = (typeof PROPAGATION_METHODS)[number];

export const propagationSchema = z.strictObject({
  method: z.enum(PROPAGATION_METHODS),
  windows: monthWindowsSchema.min(1),
});

/** A rest other than the ordinary winter rest, which follows from `foliage`. */
export const dormancySchema = z.strictObject({
  windows: monthWindowsSchema.min(1),
  /** True if the plant gets no water at all in these months. */
  isKeptDry: z.boolean(),
});

export const DROUGHT_TOLERANCES = ['low', 'moderate', 'high'] as const;
export type DroughtTolerance = (typeof DROUGHT_TOLERANCES)[number];

/** `herbaceous` dies back to the ground each year. */
export const FOLIAGE_TYPES = ['evergreen', 'deciduous', 'herbaceous'] as const;
export type FoliageType = (typeof FOLIAGE_TYPES)[number];

/**
 * `protect`, `liftAndStore` and `bringIn` apply outdoors, where winter gets colder than
 * `minTempC`. `clear`: the plant ends with its harvest, its flowering or a frost below `minTempC`.
 */
export const OVERWINTERING_METHODS = [
  'hardy',
  'protect',
  'liftAndStore',
  'bringIn',
  'clear',
] as const;
export type OverwinteringMethod = (typeof OVERWINTERING_METHODS)[number];

export const lawnCareSchema = z.strictObject({
  mowWindows: monthWindowsSchema.min(1),
  /** Absent: once in each window. */
  mowEveryDays: z.int().min(5).max(60).optional(),
  repairWindows: monthWindowsSchema,
});
