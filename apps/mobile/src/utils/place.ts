import { latitudeSchema, longitudeSchema } from '@plotling/contract';
import { z } from 'zod';

export const placeSchema = z.object({
  lat: latitudeSchema,
  lng: longitudeSchema,
  label: z.string(),
});
export type Place = z.infer<typeof placeSchema>;

/** Joins a town, region and country, leaving out parts that are empty or repeated. */
export function formatPlaceName(...parts: string[]): string {
  return [...new Set(parts)].filter(Boolean).join(', ');
}
