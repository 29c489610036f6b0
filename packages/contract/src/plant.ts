import { z } from 'zod';
import {
  accentColorSchema,
  exposureSchema,
  growthFormSchema,
  seasonSchema,
  wateringIntervalSchema,
} from './care-sheet';
import { LIMITS } from './limits';
import { photoSchema } from './photo';
import {
  createOptionalTextSchema,
  createTextSchema,
  dateSchema,
  dateTimeSchema,
  idSchema,
} from './primitives';

const plantStatusSchema = z.enum(['healthy', 'sick', 'recovering', 'dead', 'removed']);
export type PlantStatus = z.infer<typeof plantStatusSchema>;

export const LIVING_STATUSES: PlantStatus[] = ['healthy', 'sick', 'recovering'];

/** What a row or a sprite needs to show a plant. */
export const plantSummarySchema = z.object({
  id: idSchema,
  /** The gardener's own name for the plant, or the species' name in their language. */
  commonName: z.string(),
  zone: z.string().nullable(),
  status: plantStatusSchema,
  /** True while one of its diagnoses is worsening, although `status` may be `recovering`. */
  isWorsening: z.boolean(),
  wateringEveryDays: z.int(),
  growthForm: growthFormSchema,
  accentColor: accentColorSchema,
});
export type PlantSummary = z.infer<typeof plantSummarySchema>;

export const plantSchema = plantSummarySchema.extend({
  gardenId: idSchema,
  speciesName: z.string(),
  /** The scientific name to display. Absent: `speciesName`. */
  scientificName: z.string().optional(),
  /** The species' name in the user's language, whatever the plant's own name is. */
  speciesCommonName: z.string(),
  variety: z.string().nullable(),
  /** Null while `commonName` follows the language. */
  customName: z.string().nullable(),
  /** False for a plant that was added as free text. */
  hasCareSheet: z.boolean(),
  exposure: exposureSchema,
  isInGround: z.boolean(),
  plantedOn: dateSchema.nullable(),
  lastWateredOn: dateSchema.nullable(),
  /** Due date of the open watering; null when it is skipped or the plant is not living. */
  nextWateringOn: dateSchema.nullable(),
  /** The most recently taken photo. */
  photo: photoSchema.nullable(),
  createdAt: dateTimeSchema,
});
export type Plant = z.infer<typeof plantSchema>;

export const createPlantSchema = z.object({
  /** A scientific name, a synonym, an unambiguous common name, or free text. */
  speciesName: createTextSchema(LIMITS.speciesNameLength),
  /** The cultivar. Without it, one in `speciesName` is used, as in "Tomato 'Sungold'". */
  variety: createOptionalTextSchema(LIMITS.nameLength).nullish(),
  /** Empty or null uses the species' name. */
  commonName: createOptionalTextSchema(LIMITS.nameLength).nullish(),
  wateringEveryDays: wateringIntervalSchema.optional(),
  exposure: exposureSchema.optional(),
  /** False by default, since a pot that is taken for a bed would be watered too late. */
  isInGround: z.boolean().optional(),
  lastWateredOn: dateSchema.nullish(),
  plantedOn: dateSchema.nullish(),
  zone: createOptionalTextSchema(LIMITS.nameLength).nullish(),
  photoId: idSchema.optional(),
});
export type CreatePlantInput = z.infer<typeof createPlantSchema>;

export const createPlantBatchSchema = z.object({
  plants: z.array(createPlantSchema).min(1).max(LIMITS.plantsPerBatch),
});
export type CreatePlantBatchInput = z.infer<typeof createPlantBatchSchema>;

/** `sick` and `recovering` follow from diagnoses; `healthy` only revives a dead or removed plant. */
export const updatePlantSchema = createPlantSchema
  .omit({ photoId: true })
  .extend({ status: z.enum(['healthy', 'dead', 'removed']) })
  .partial();
export type UpdatePlantInput = z.infer<typeof updatePlantSchema>;

/** Plants whose care sheet suggests another interval since the season turned. */
export const seasonalIntervalsSchema = z.object({
  season: seasonSchema,
  changes: z.array(z.object({ plant: plantSummarySchema, suggestedDays: z.int() })),
});
export type SeasonalIntervals = z.infer<typeof seasonalIntervalsSchema>;

/** Plants left out keep their interval and are not offered again this season. */
export const applySeasonalIntervalsSchema = z.object({
  plantIds: z.array(idSchema).max(LIMITS.plantsPerGarden),
});
