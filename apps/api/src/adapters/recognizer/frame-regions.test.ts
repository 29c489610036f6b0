import { describe, expect, test } from 'vitest';
import { listFrameTiles } from './frame-regions';

describe.each([
  { width: 1024, height: 576 },
  { width: 576, height: 1024 },
  { width: 800, height: 800 },
])('a $width x $height frame', ({ width, height }) => {
  const tiles = listFrameTiles(width, height).map(({ region }) => region);

  test('has no duplicate tiles', () => {
    expect(new Set(tiles.map((tile) => JSON.stringify(tile))).size).toBe(tiles.length);
  });

  test('has square tiles', () => {
    for (const tile of tiles) expect(tile.width * width).toBeCloseTo(tile.height * height);
  });

  test('has tiles that end at its right and bottom edges', () => {
    expect(Math.max(...tiles.map((tile) => tile.left + tile.width))).toBeCloseTo(1);
    expect(Math.max(...tiles.map((tile) => tile.top + tile.height))).toBeCloseTo(1);
  });
});
