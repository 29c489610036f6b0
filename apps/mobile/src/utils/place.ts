import { latitudeSchema, longitudeSchema, type Town } from '@plotling/contract';
import type { TFunction } from 'i18next';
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

/** The parts of a place name that distinguish towns of one name. */
export function listTownQualifiers(town: Town, t: TFunction<'garden'>): string[] {
  const { nearbyTown, region, countryName } = town;
  return [nearbyTown ? t('place.near', { town: nearbyTown }) : '', region, countryName];
}
