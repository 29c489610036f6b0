import { NEARBY_RADII_KM, type Coordinates } from '@plotling/contract';
import { getEnclosingBox } from '../../lib/distance';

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
