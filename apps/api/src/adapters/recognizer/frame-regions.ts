import { FULL_REGION, type Region } from './preprocessing';

/** Square tiles; `edgeFraction` is the tile's side as a fraction of the frame's short edge. */
const TILE_GRIDS = [
  { edgeFraction: 1, longAxisCount: 3, shortAxisCount: 1 },
  { edgeFraction: 0.6, longAxisCount: 3, shortAxisCount: 2 },
];

/** Returns the whole frame followed by overlapping tiles at two scales. */
export function listFrameRegions(frameWidth: number, frameHeight: number): Region[] {
  const isLandscape = frameWidth >= frameHeight;
  const tiles = TILE_GRIDS.flatMap(({ edgeFraction, longAxisCount, shortAxisCount }) => {
    const edge = edgeFraction * Math.min(frameWidth, frameHeight);
    const width = edge / frameWidth;
    const height = edge / frameHeight;
    const lefts = listOffsets(width, isLandscape ? longAxisCount : shortAxisCount);
    const tops = listOffsets(height, isLandscape ? shortAxisCount : longAxisCount);
    return tops.flatMap((top) => lefts.map((left) => ({ left, top, width, height })));
  });
  return [FULL_REGION, ...tiles.filter(({ width, height }) => width < 1 || height < 1)];
}

function listOffsets(tileLength: number, tileCount: number): number[] {
  if (tileCount === 1) return [0];
  const step = (1 - tileLength) / (tileCount - 1);
  return Array.from({ length: tileCount }, (_, index) => index * step);
}
