import { describe, expect, test } from 'vitest';
import { listFrameRegions } from './frame-regions';

describe.each([
  { width: 1024, height: 576 },
  { width: 576, height: 1024 },
  { width: 800, height: 800 },
])('a $width x $height frame', ({ width, height }) => {
  const [firstRegion, ...tiles] = listFrameRegions(width, height);

  test('is scored as a whole', () => {
    expect(firstRegion).toEqual({ left: 0, top: 0, width: 1, height: 1 });
  });

  test('has square tiles', () => {
    for (const tile of tiles) expect(tile.width * width).toBeCloseTo(tile.height * height);
  });

  test('has tiles that end at its right and bottom edges', () => {
    expect(Math.max(...tiles.map((tile) => tile.left + tile.width))).toBeCloseTo(1);
    expect(Math.max(...tiles.map((tile) => tile.top + tile.height))).toBeCloseTo(1);
  });
});
