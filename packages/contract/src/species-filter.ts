import { z } from 'zod';
import { pageQuerySchema } from './pagination';
import { searchQuerySchema } from './primitives';
import { speciesSchema } from './species';

const speciesFilterSchema = z
  .object({
    q: searchQuerySchema.shape.q,
    place: z.enum(['indoor', 'outdoor']),
    light: speciesSchema.shape.light,
    /** `hardy`: a perennial that survives this garden's winter outdoors, unprotected. */
    winter: z.literal('hardy'),
    /** `safe`: for both cats and dogs. Unknown toxicity does not match. */
    pets: z.literal('safe'),
    /** In this garden. */
    bloomMonth: z.coerce.number().int().min(1).max(12),
  })
  .partial();
export type SpeciesFilter = z.infer<typeof speciesFilterSchema>;

export const careSheetListQuerySchema = pageQuerySchema.extend(speciesFilterSchema.shape);
export type CareSheetListQuery = z.infer<typeof careSheetListQuerySchema>;

export const careSheetListItemSchema = speciesSchema.pick({
  speciesName: true,
  scientificName: true,
  commonName: true,
  growthForm: true,
  accentColor: true,
});
export type CareSheetListItem = z.infer<typeof careSheetListItemSchema>;
