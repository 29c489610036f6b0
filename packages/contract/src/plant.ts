import { z } from 'zod';
import {
  accentColorSchema,
  exposureSchema,
  growthFormSchema,
  wateringIntervalSchema,
} from './care-sheet';
import { lifeStageSchema } from './care-settings';
import { LIMITS } from './limits';
import { photoSchema } from './photo';
import { potSizeSchema } from './planting';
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
  lifeStage: lifeStageSchema,
  exposure: exposureSchema,
  isInGround: z.boolean(),
  /** Ignored in the ground. Null for a plant that was added before pots had sizes. */
  potSize: potSizeSchema.nullable(),
  /** As the gardener gave it. */
  isEstablished: z.boolean(),
  /** Whether a perennial in the ground has its full roots by now. */
  isEstablishedInGround: z.boolean(),
  /** False while `wateringEveryDays` follows the season and the pot. */
  hasCustomInterval: z.boolean(),
  plantedOn: dateSchema.nullable(),
  lastWateredOn: dateSchema.nullable(),
  /** Due date of the open watering; null when it is skipped or the plant needs none. */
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
  /** Null lets the interval follow the season and the pot, as it does by default. */
  wateringEveryDays: wateringIntervalSchema.nullish(),
  exposure: exposureSchema.optional(),
  /** By default true for an `open` plant whose species usually grows in the ground. */
  isInGround: z.boolean().optional(),
  /** `medium` by default. */
  potSize: potSizeSchema.optional(),
  /** Whether it has been growing in its place for long. `plantedOn` takes precedence. */
  isEstablished: z.boolean().optional(),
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
