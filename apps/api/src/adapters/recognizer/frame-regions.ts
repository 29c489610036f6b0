import type { Region, View } from './preprocessing';

export interface Tile {
  region: Region;
  views: View[];
}

/**
 * `edgeFraction` is the tile's side as a fraction of the frame's short edge, and `size` its side in
 * pixels for the encoder. A tile has one view, so that a video of 30 frames stays fast.
 */
const TILE_GRIDS = [
  { edgeFraction: 1, longAxisCount: 3, shortAxisCount: 1, size: 256 },
  { edgeFraction: 0.6, longAxisCount: 3, shortAxisCount: 2, size: 192 },
];

/** Returns overlapping square tiles at two scales. */
export function listFrameTiles(frameWidth: number, frameHeight: number): Tile[] {
  const isLandscape = frameWidth >= frameHeight;
  return TILE_GRIDS.flatMap(({ edgeFraction, longAxisCount, shortAxisCount, size }) => {
    const views = [{ cropFraction: 1, size, isMirrored: false }];
    const edge = edgeFraction * Math.min(frameWidth, frameHeight);
    const width = edge / frameWidth;
    const height = edge / frameHeight;
    const lefts = listOffsets(width, isLandscape ? longAxisCount : shortAxisCount);
    const tops = listOffsets(height, isLandscape ? shortAxisCount : longAxisCount);
    return tops.flatMap((top) =>
      lefts.map((left) => ({ region: { left, top, width, height }, views })),
    );
  });
}

function listOffsets(tileLength: number, tileCount: number): number[] {
  if (tileLength === 1) return [0];
  const step = (1 - tileLength) / (tileCount - 1);
  return Array.from({ length: tileCount }, (_, index) => index * step);
}
