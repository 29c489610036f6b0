import { z } from 'zod';
import { careSheetSchema } from './care-sheet';
import { monthWindowsSchema } from './care-sheet-ranges';
import { sowingSchema } from './care-sheet-sowing';
import { FEED_TYPES } from './care-sheet-upkeep';
import { dateSchema, idSchema } from './primitives';
import { speciesSchema } from './species';

export const CARE_SCHEDULE_TOPICS = [
  'feed',
  'repot',
  'mulch',
  'mow',
  'repairLawn',
  'bloom',
  'harvest',
  'prune',
  'hedgeTrim',
  'divide',
  'dormancy',
  'planting',
] as const;
export type CareScheduleTopic = (typeof CARE_SCHEDULE_TOPICS)[number];

const guideIdSchema = z.string();

const careScheduleSchema = z.object({
  /** Empty only for `feed`, if the plant does better unfed. */
  windows: monthWindowsSchema,
  everyDays: z.int().optional(),
  everyYears: z.int().optional(),
  guideId: guideIdSchema,
});
export type CareSchedule = z.infer<typeof careScheduleSchema>;

const sowingPeriodSchema = z.object({
  action: z.enum(['sowIndoors', 'sowOutdoors', 'plantOut']),
  fromOn: dateSchema,
  toOn: dateSchema,
});
export type SowingPeriod = z.infer<typeof sowingPeriodSchema>;

/** All facts of a care sheet that apply to one place in the user's garden, with their guides. */
export const careProfileSchema = speciesSchema.extend({
  ...careSheetSchema.pick({
    kindOf: true,
    foliage: true,
    heightCm: true,
    spreadCm: true,
    humidityPercent: true,
    comfortTempC: true,
    springFrost: true,
    yearsToFirstHarvest: true,
  }).shape,
  isInGround: z.boolean(),
  feed: z.enum(FEED_TYPES).optional(),
  isKeptDryInDormancy: z.boolean(),
  schedules: z.partialRecord(z.enum(CARE_SCHEDULE_TOPICS), careScheduleSchema),
  /** Absent indoors, for a single-season crop and in a garden without a winter. */
  winter: z.object({ isHardy: z.boolean(), guideId: guideIdSchema }).optional(),
  /** Absent indoors. `periods` is empty in a garden without frost dates. */
  sowing: z
    .object({
      ...sowingSchema.pick({
        depthCm: true,
        spacingCm: true,
        rowSpacingCm: true,
        daysToMaturity: true,
        maturityFrom: true,
        successionDays: true,
      }).shape,
      periods: z.array(sowingPeriodSchema.extend({ guideId: guideIdSchema })),
    })
    .optional(),
  /** Easiest method first. */
  propagation: z.array(careScheduleSchema.pick({ windows: true, guideId: true })),
  /** Commonest first. */
  problems: z.array(z.object({ name: z.string(), guideId: guideIdSchema })),
  guideIdByFact: z.record(
    z.enum([
      'watering',
      'light',
      'soil',
      'temperature',
      'humidity',
      'springFrost',
      'spacing',
      'succession',
      'size',
      'lifecycle',
    ]),
    guideIdSchema,
  ),
  safetyGuideIds: z.array(guideIdSchema),
  /** The guides about this plant, its genus or its family that no fact links to. */
  otherGuideIds: z.array(guideIdSchema),
});
export type CareProfile = z.infer<typeof careProfileSchema>;

/** The plants of a garden that share a profile. */
export const sharedCareProfileSchema = z.object({
  plantIds: z.array(idSchema),
  profile: careProfileSchema,
});
export type SharedCareProfile = z.infer<typeof sharedCareProfileSchema>;
