/** Returns a number in [`min`, `max`). */
type Random = (min?: number, max?: number) => number;

/** Hashes integer coordinates to a number in [0, 1). */
export function hashPoint(x: number, y: number): number {
  let hash = Math.imul(x, 0x27d4eb2d) ^ Math.imul(y + 1, 0x165667b1);
  hash = Math.imul(hash ^ (hash >>> 15), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
}

/** Seeded, so that every run writes identical files. */
export function createRandom(seed: number): Random {
  let callCount = 0;
  return (min = 0, max = 1) => min + hashPoint(seed, callCount++) * (max - min);
}

/** Bilinear value noise in [0, 1), with a cell size of 1. */
export function sampleNoise(x: number, y: number): number {
  const [left, top] = [Math.floor(x), Math.floor(y)];
  const sampleRow = (row: number) =>
    hashPoint(left, row) * (left + 1 - x) + hashPoint(left + 1, row) * (x - left);
  return sampleRow(top) * (top + 1 - y) + sampleRow(top + 1) * (y - top);
}
