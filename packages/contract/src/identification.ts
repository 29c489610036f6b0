import { z } from 'zod';
import { idSchema } from './primitives';
import { speciesSchema } from './species';

export const MIN_CERTAIN_CONFIDENCE = 0.4;

export const identifySchema = z.object({ photoId: idSchema });

export const candidateSchema = z.object({
  species: z.string(),
  confidence: z.number().min(0).max(1),
  isUncertain: z.boolean(),
  careSheet: speciesSchema,
});
export type Candidate = z.infer<typeof candidateSchema>;

export const identificationSchema = z.object({
  id: idSchema,
  photoId: idSchema,
  isPlant: z.boolean(),
  /** At most 3, best first; empty when `isPlant` is false. */
  candidates: z.array(candidateSchema),
  conditionLabel: z.enum(['healthy', 'sick', 'unknown']),
  /** Care summary of the best candidate in the user's language; empty without a candidate. */
  careText: z.string(),
});
export type Identification = z.infer<typeof identificationSchema>;
