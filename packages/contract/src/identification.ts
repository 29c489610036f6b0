import { z } from 'zod';
import { LIMITS } from './limits';
import { idSchema } from './primitives';
import { speciesSchema } from './species';

export const MIN_CERTAIN_CONFIDENCE = 0.4;

export const identifySchema = z.object({ photoId: idSchema });

/** Other views of the plant in `photoId`. */
export const extraPhotoIdsSchema = z.array(idSchema).max(LIMITS.photosPerScan - 1);

export const createIdentificationSchema = identifySchema.extend({
  extraPhotoIds: extraPhotoIdsSchema.optional(),
});
export type CreateIdentificationInput = z.infer<typeof createIdentificationSchema>;

export const candidateSchema = z.object({
  species: z.string(),
  confidence: z.number().min(0).max(1),
  isUncertain: z.boolean(),
  /** Null for a species that only the operator's classifier knows. */
  careSheet: speciesSchema.nullable(),
});
export type Candidate = z.infer<typeof candidateSchema>;

export const identificationSchema = z.object({
  id: idSchema,
  photoId: idSchema,
  isPlant: z.boolean(),
  /** At most 3, best first; empty when `isPlant` is false. */
  candidates: z.array(candidateSchema),
  conditionLabel: z.enum(['healthy', 'sick', 'unknown']),
  /** Care summary of the best candidate in the user's language; empty without a care sheet. */
  careText: z.string(),
});
export type Identification = z.infer<typeof identificationSchema>;
