import { NEARBY_RADII_KM, type Coordinates } from '@plotling/contract';
import { KM_PER_LATITUDE_DEGREE, toRadians } from '../../lib/distance';

const RING_RADII_KM = [1, 2, 3, ...NEARBY_RADII_KM];

/** The positions whose distance is above `innerKm` and at most `outerKm`, with a box around them. */
export interface SearchRing extends Record<'south' | 'north' | 'west' | 'east', number> {
  innerKm: number;
  outerKm: number;
}

/** Concentric rings, from the inside out, that cover the distances `fromKm` to `toKm`. */
export function listSearchRings(center: Coordinates, fromKm: number, toKm: number): SearchRing[] {
  return RING_RADII_KM.map((outerKm, index) => ({
    // The first ring includes the distance 0.
    innerKm: RING_RADII_KM[index - 1] ?? -1,
    outerKm,
    ...getEnclosingBox(center, outerKm),
  })).filter(({ outerKm }) => outerKm >= fromKm && outerKm <= toKm);
}

/** Spans all longitudes when the circle reaches a pole or the date line. */
function getEnclosingBox({ lat, lng }: Coordinates, radiusKm: number) {
  const latitudeSpan = radiusKm / KM_PER_LATITUDE_DEGREE;
  const polewardLatitude = Math.min(90, Math.abs(lat) + latitudeSpan);
  const longitudeSpan = latitudeSpan / Math.cos(toRadians(polewardLatitude));
  const wrapsAround = Math.abs(lng) + longitudeSpan >= 180;
  return {
    south: lat - latitudeSpan,
    north: lat + latitudeSpan,
    west: wrapsAround ? -180 : lng - longitudeSpan,
    east: wrapsAround ? 180 : lng + longitudeSpan,
  };
}
