import { z } from 'zod';
import { soilTypeSchema } from './care-sheet';
import { LIMITS } from './limits';
import { createTextSchema, idSchema, latitudeSchema, longitudeSchema } from './primitives';

export const CLIMATE_ZONES = [
  'tropical',
  'desert',
  'steppe',
  'mediterranean',
  'subtropical',
  'oceanic',
  'continental',
  'subarctic',
  'alpine',
] as const;
export const climateZoneSchema = z.enum(CLIMATE_ZONES);
export type ClimateZone = z.infer<typeof climateZoneSchema>;

export const VISIBILITIES = ['private', 'followers', 'public'] as const;
export const visibilitySchema = z.enum(VISIBILITIES);
export type Visibility = z.infer<typeof visibilitySchema>;

export const townSchema = z.object({
  name: z.string(),
  region: z.string(),
  countryCode: z.string(),
  /** In the user's language. */
  countryName: z.string(),
  lat: z.number(),
  lng: z.number(),
});
export type Town = z.infer<typeof townSchema>;

export const gardenSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  name: z.string(),
  soilType: soilTypeSchema,
  climateZone: climateZoneSchema,
  lat: z.number(),
  lng: z.number(),
  townName: z.string(),
  regionCode: z.string(),
  regionName: z.string(),
  timeZone: z.string(),
  visibility: visibilitySchema,
  showOnMap: z.boolean(),
});
export type Garden = z.infer<typeof gardenSchema>;

export const createGardenSchema = z.object({
  name: createTextSchema(LIMITS.nameLength),
  soilType: soilTypeSchema,
  lat: latitudeSchema,
  lng: longitudeSchema,
  visibility: visibilitySchema.optional(),
  showOnMap: z.boolean().optional(),
});
export type CreateGardenInput = z.infer<typeof createGardenSchema>;

export const updateGardenSchema = createGardenSchema
  .extend({ climateZone: climateZoneSchema })
  .partial()
  .refine(
    ({ lat, lng }) => (lat === undefined) === (lng === undefined),
    'lat and lng must be sent together',
  );
export type UpdateGardenInput = z.infer<typeof updateGardenSchema>;
