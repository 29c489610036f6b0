import { z } from 'zod';
import { idSchema } from './primitives';

/** All that one user learns about another. */
export const authorSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  /** Null when the viewer cannot open the garden's page. */
  gardenId: idSchema.nullable(),
});
export type Author = z.infer<typeof authorSchema>;
