import { z } from 'zod';

export const SOIL_TYPES = ['clay', 'sandy', 'loam', 'silt', 'chalk', 'peat'] as const;
export const soilTypeSchema = z.enum(SOIL_TYPES);
export type SoilType = z.infer<typeof soilTypeSchema>;

/** `open` gets rain and heat, `covered` (greenhouse, roofed balcony) heat only, `indoor` neither. */
export const EXPOSURES = ['open', 'covered', 'indoor'] as const;
export const exposureSchema = z.enum(EXPOSURES);
export type Exposure = z.infer<typeof exposureSchema>;

export const SEASONS = ['spring', 'summer', 'autumn', 'winter'] as const;
export const seasonSchema = z.enum(SEASONS);
export type Season = z.infer<typeof seasonSchema>;

const LIGHT_LEVELS = ['fullSun', 'partShade', 'shade', 'brightIndirect'] as const;
export type LightLevel = (typeof LIGHT_LEVELS)[number];

export const GROWTH_FORMS = [
  'aquatic',
  'berry',
  'broadleaf',
  'bulb',
  'cactus',
  'climber',
  'conifer',
  'daisy',
  'fern',
  'fruiting',
  'grass',
  'herb',
  'leafy',
  'mound',
  'orchid',
  'palm',
  'root',
  'rose',
  'rosette',
  'shrub',
  'spike',
  'sword',
  'tree',
  'vine',
] as const;
export const growthFormSchema = z.enum(GROWTH_FORMS);
export type GrowthForm = z.infer<typeof growthFormSchema>;

/** Color of the flower or fruit; `green` is for foliage plants. */
export const ACCENT_COLORS = [
  'white',
  'yellow',
  'orange',
  'red',
  'pink',
  'purple',
  'blue',
  'green',
] as const;
export const accentColorSchema = z.enum(ACCENT_COLORS);
export type AccentColor = z.infer<typeof accentColorSchema>;

const toxicityLevelSchema = z.enum(['toxic', 'safe', 'unknown']);
export type ToxicityLevel = z.infer<typeof toxicityLevelSchema>;

const toxicitySchema = z.strictObject({
  cats: toxicityLevelSchema,
  dogs: toxicityLevelSchema,
  people: toxicityLevelSchema,
});
export type Toxicity = z.infer<typeof toxicitySchema>;

/** What the gardener does in a prune window. */
export const pruneMethodSchema = z.enum([
  'prune',
  'trim',
  'cutBack',
  'deadhead',
  'pinchTips',
  'thinSideShoots',
  'removeDeadLeaves',
  'removeFlowerStalks',
]);

const monthSchema = z.int().min(1).max(12);

/** Inclusive month range. `from > to` wraps over the end of the year. */
const monthWindowSchema = z.strictObject({ from: monthSchema, to: monthSchema });
export type MonthWindow = z.infer<typeof monthWindowSchema>;

export const MAX_WATERING_INTERVAL_DAYS = 120;
export const wateringIntervalSchema = z.int().min(1).max(MAX_WATERING_INTERVAL_DAYS);

/** Stored month windows are for a temperate garden in the northern hemisphere. */
export const careSheetSchema = z.strictObject({
  /** A binomial, or a genus where the sheet covers the whole genus. */
  speciesName: z.string().min(1),
  /** Other scientific names that resolve to this sheet. */
  synonyms: z.array(z.string().min(1)),
  family: z.string().min(1),
  lifecycle: z.enum(['annual', 'biennial', 'perennial']),
  /** Days between waterings at `usualExposure` when no rain falls. */
  wateringDays: z.record(seasonSchema, wateringIntervalSchema),
  light: z.enum(LIGHT_LEVELS),
  soils: z.array(soilTypeSchema).min(1),
  /** Lowest air temperature that the plant takes without damage. */
  minTempC: z.int().min(-45).max(20),
  usualExposure: exposureSchema,
  pruneMethod: pruneMethodSchema.default('prune'),
  pruneWindows: z.array(monthWindowSchema),
  harvestWindows: z.array(monthWindowSchema),
  bloomWindows: z.array(monthWindowSchema),
  toxicity: toxicitySchema,
  /** A food plant that a photo cannot reliably tell from a poisonous plant. */
  hasToxicLookalike: z.boolean().default(false),
  isWeed: z.boolean(),
  isInvasive: z.boolean(),
  growthForm: growthFormSchema,
  accentColor: accentColorSchema,
});
export type CareSheet = z.infer<typeof careSheetSchema>;
