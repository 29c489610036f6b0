import { z } from 'zod';
import { valueRangeSchema } from './care-sheet-ranges';

/** Inclusive range of weeks from a frost date. A negative week is before it. */
const weekWindowSchema = z
  .strictObject({ from: z.int().min(-26).max(30), to: z.int().min(-26).max(30) })
  .refine(({ from, to }) => from <= to, 'from must not exceed to');
export type WeekWindow = z.infer<typeof weekWindowSchema>;

export const PLANTING_MATERIALS = ['seed', 'sets', 'cloves', 'tubers', 'crowns', 'plants'] as const;
export type PlantingMaterial = (typeof PLANTING_MATERIALS)[number];

export const sowingSchema = z.strictObject({
  /** `cool` counts from the median last frost, `warm` from the date safe nine years in ten. */
  season: z.enum(['cool', 'warm']),
  /** Daily mean air temperatures between which the crop grows and yields. */
  growingTempC: valueRangeSchema,
  material: z.enum(PLANTING_MATERIALS),
  /** Weeks from the last spring frost. */
  sowIndoors: weekWindowSchema.optional(),
  sowOutdoors: weekWindowSchema.optional(),
  plantOut: weekWindowSchema.optional(),
  /**
   * Weeks from the median first autumn frost. Such a crop stands through the winter, and days
   * below `growingTempC.min` do not count towards its maturity.
   */
  autumnSowOutdoors: weekWindowSchema.optional(),
  autumnPlantOut: weekWindowSchema.optional(),
  /** 0: sown on the surface. */
  depthCm: z.number().min(0).max(25),
  spacingCm: z.number().positive(),
  rowSpacingCm: z.number().positive(),
  /** Days from `maturityFrom` to the first harvest or flower. Absent if that takes over a year. */
  daysToMaturity: valueRangeSchema.optional(),
  maturityFrom: z.enum(['sowing', 'plantingOut']).optional(),
  /** How long one sowing can be picked, or stays in flower. */
  pickingDays: z.int().positive().optional(),
  /** Days between sowings for a steady supply. Absent: sown once. */
  successionDays: z.int().positive().optional(),
});
export type Sowing = z.infer<typeof sowingSchema>;

/** How the gardener tells that a crop is ready. It selects the guide. */
export const RIPENESS_SIGNS = [
  'fullColor',
  'twistsOff',
  'softens',
  'ripensIndoors',
  'melon',
  'pickYoung',
  'podsFilled',
  'milkyKernels',
  'hardRind',
  'leavesAsNeeded',
  'sprigs',
  'firmHead',
  'tightBuds',
  'stalks',
  'rootSize',
  'newPotatoes',
  'topsDieDown',
  'flowersOpen',
  'drySeeds',
  'nutsFall',
] as const;
export type RipenessSign = (typeof RIPENESS_SIGNS)[number];
