import { z } from 'zod';
import { careSheetSummarySchema, seasonSchema } from './care-sheet';

/**
 * A care sheet as it applies to the user's garden: month windows are flipped south of the
 * equator, and empty where `isSeasonal` is false.
 */
export const speciesSchema = z.object({
  ...careSheetSummarySchema.shape,
  /** In the user's language, or the scientific name where that language has none. */
  commonName: z.string(),
  isSeasonal: z.boolean(),
  /** The garden's current season; `wateringDays[season]` is the default interval. */
  season: seasonSchema,
});
export type Species = z.infer<typeof speciesSchema>;

export const speciesMatchSchema = speciesSchema.extend({
  /** True if `POST /plants` would resolve the search text to this species. */
  isExactMatch: z.boolean(),
});
export type SpeciesMatch = z.infer<typeof speciesMatchSchema>;
