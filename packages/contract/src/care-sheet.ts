import { z } from 'zod';
import { kindQuestionSchema } from './care-sheet-kinds';
import { pruneMethodSchema, pruningGroupSchema } from './care-sheet-pruning';
import { monthWindowsSchema, valueRangeSchema } from './care-sheet-ranges';
import { RIPENESS_SIGNS, sowingSchema } from './care-sheet-sowing';
import {
  CONTACT_HAZARDS,
  EDIBLE_PARTS,
  TOXIC_PARTS,
  toxicitySchema,
  toxicitySeveritySchema,
} from './care-sheet-toxicity';
import {
  DROUGHT_TOLERANCES,
  FOLIAGE_TYPES,
  OVERWINTERING_METHODS,
  dormancySchema,
  feedingSchema,
  lawnCareSchema,
  multiYearJobSchema,
  propagationSchema,
} from './care-sheet-upkeep';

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

export const LIGHT_LEVELS = ['fullSun', 'partShade', 'shade', 'brightIndirect'] as const;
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

export const MAX_WATERING_INTERVAL_DAYS = 120;
export const wateringIntervalSchema = z.int().min(1).max(MAX_WATERING_INTERVAL_DAYS);

/** The part of a care sheet that search results, scan candidates and plants embed. */
export const careSheetSummarySchema = z.strictObject({
  /** The key: a genus or a binomial, followed for some kinds by a label, as in `Rosa (rambling)`. */
  speciesName: z.string().min(1),
  /** The scientific name to display. Absent: `speciesName`. */
  scientificName: z.string().min(1).optional(),
  /** A sheet with a question has no prune windows, because its kinds are pruned differently. */
  kindQuestion: kindQuestionSchema.optional(),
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
  pruneWindows: monthWindowsSchema,
  harvestWindows: monthWindowsSchema,
  bloomWindows: monthWindowsSchema,
  toxicity: toxicitySchema,
  toxicitySeverity: toxicitySeveritySchema.default({ cats: null, dogs: null, people: null }),
  toxicParts: z.array(z.enum(TOXIC_PARTS)).default([]),
  ediblePart: z.enum(EDIBLE_PARTS).optional(),
  contactHazard: z.enum(CONTACT_HAZARDS).optional(),
  /** A food plant that a photo cannot reliably tell from a poisonous plant. */
  hasToxicLookalike: z.boolean().default(false),
  isWeed: z.boolean(),
  isInvasive: z.boolean(),
  growthForm: growthFormSchema,
  accentColor: accentColorSchema,
});

export const WINDOW_REGIONS = ['cold', 'mediterranean', 'tropical'] as const;
export type WindowRegion = (typeof WINDOW_REGIONS)[number];

/** Each list that is present replaces the sheet's own in that region. */
const regionalWindowsSchema = z.strictObject({
  pruneWindows: monthWindowsSchema.optional(),
  harvestWindows: monthWindowsSchema.optional(),
  bloomWindows: monthWindowsSchema.optional(),
});

/**
 * All months are for the northern hemisphere, and outside `regionalWindows` for a temperate garden.
 * An absent fact does not apply or is not known.
 */
export const careSheetSchema = careSheetSummarySchema.extend({
  /** Other scientific names that resolve to this sheet. */
  synonyms: z.array(z.string().min(1)),
  /** Cultivars and trade names that select this sheet. Unique within a genus only. */
  cultivars: z.array(z.string().min(1)).default([]),
  /** The sheet used for species of its genus that have none. A genus has at most one. */
  isGenusFallback: z.boolean().default(false),
  /** The `speciesName` of the general sheet of which this is a kind. */
  kindOf: z.string().min(1).optional(),

  foliage: z.enum(FOLIAGE_TYPES).optional(),
  /** Mature size as usually grown: a houseplant's is its size indoors. */
  heightCm: valueRangeSchema.optional(),
  spreadCm: valueRangeSchema.optional(),
  humidityPercent: valueRangeSchema.optional(),
  comfortTempC: valueRangeSchema.optional(),

  /** False for plants that never get a watering task, such as pond plants and weeds. */
  needsWatering: z.boolean().default(true),
  /** Applies in the ground, `yearsToEstablish` after planting. */
  droughtTolerance: z.enum(DROUGHT_TOLERANCES).optional(),
  yearsToEstablish: z.int().min(1).max(5).optional(),
  dormancy: dormancySchema.optional(),
  overwintering: z.enum(OVERWINTERING_METHODS).optional(),
  /** Spring frost at or below `tempC` harms this part of an otherwise hardy plant. */
  springFrost: z
    .strictObject({ part: z.enum(['blossom', 'youngShoots']), tempC: z.int().min(-8).max(2) })
    .optional(),

  pruningGroup: pruningGroupSchema.optional(),
  /** When to trim the plant if it is grown as a hedge. */
  hedgeTrimWindows: monthWindowsSchema.optional(),
  feeding: feedingSchema.optional(),
  /** Applies to a plant in a pot. */
  repotting: multiYearJobSchema.optional(),
  dividing: multiYearJobSchema.optional(),
  mulchWindows: monthWindowsSchema.optional(),
  /** Easiest method first. */
  propagation: z.array(propagationSchema).default([]),
  lawn: lawnCareSchema.optional(),

  sowing: sowingSchema.optional(),
  /** When to plant a bulb, perennial, shrub or tree. */
  plantingWindows: monthWindowsSchema.optional(),
  /** From planting nursery stock. 0: in the first growing season; 1: in the second. */
  yearsToFirstHarvest: z.int().min(0).max(15).optional(),
  ripeness: z.enum(RIPENESS_SIGNS).optional(),
  regionalWindows: z.partialRecord(z.enum(WINDOW_REGIONS), regionalWindowsSchema).optional(),

  /** Codes of the problem catalogue, commonest first. */
  problems: z.array(z.string().min(1)).default([]),
});
export type CareSheet = z.infer<typeof careSheetSchema>;
