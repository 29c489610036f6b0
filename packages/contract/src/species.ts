import { z } from 'zod';
import { careSheetSchema, careSheetSummarySchema, seasonSchema } from './care-sheet';

/**
 * A care sheet as it applies to the user's garden: month windows are those of its region,
 * flipped south of the equator.
 */
export const speciesSchema = z.object({
  ...careSheetSummarySchema.shape,
  ...careSheetSchema.pick({
    needsWatering: true,
    droughtTolerance: true,
    yearsToEstablish: true,
    overwintering: true,
  }).shape,
  /** In the user's language, or the scientific name where that language has none. */
  commonName: z.string(),
  /** Set where the species has no sheet, and this one is derived from that genus's. */
  fallbackGenus: z.string().optional(),
  isSeasonal: z.boolean(),
  /** The garden's current season. */
  season: seasonSchema,
});
export type Species = z.infer<typeof speciesSchema>;

export const speciesMatchSchema = speciesSchema
  .pick({
    speciesName: true,
    scientificName: true,
    commonName: true,
    fallbackGenus: true,
    toxicity: true,
    toxicitySeverity: true,
    growthForm: true,
    accentColor: true,
  })
  .extend({
    /** The cultivar in the search text. */
    variety: z.string().nullable(),
    /** True if the search text means this species beyond reasonable doubt. */
    isExactMatch: z.boolean(),
  });
export type SpeciesMatch = z.infer<typeof speciesMatchSchema>;
