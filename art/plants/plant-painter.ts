import type { Ramp } from '../palette';
import type { Bitmap } from '../raster/bitmap';

export interface Accent {
  ramp: Ramp;
  /** False for foliage plants, which omit flowers and keep their fruit green. */
  hasBloom: boolean;
}

/** Draws one growth form, rooted in the soil around (32, 44). */
export type PlantPainter = (bitmap: Bitmap, accent: Accent) => void;
