import { NEARBY_RADII_KM, type Coordinates } from '@plotling/contract';
import { getEnclosingBox } from './distance';

const RING_RADII_KM = [1, 2, 3, ...NEARBY_RADII_KM];

/** The positions whose distance is above `innerKm` and at most `outerKm`, with a box around them. */
interface SearchRing extends Record<'south' | 'north' | 'west' | 'east', number> {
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

/** An SQL source named `ring`, for a parameter that holds `SearchRing[]` as JSON. */
export function buildRingSource(parameter: string): string {
  return `ROWS FROM (json_to_recordset(${parameter}) AS (
    "innerKm" float8, "outerKm" float8, south float8, north float8, west float8, east float8
  )) WITH ORDINALITY ring`;
}
