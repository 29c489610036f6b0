import { expect, test } from 'vitest';
import { estimateAffectedFraction } from './affected-fraction';

const EDGE = 100;
const GREEN = [60, 140, 50];
const YELLOW = [220, 200, 40];
const BROWN = [110, 70, 40];

function createImage(getColor) {
  const colors = Array.from({ length: EDGE * EDGE }, (_, index) =>
    getColor(index % EDGE, Math.floor(index / EDGE)),
  );
  return { pixels: Uint8Array.from(colors.flat()), width: EDGE, height: EDGE };
}

test('is 0 for green foliage', () => {
  expect(estimateAffectedFraction(createImage(() => GREEN))).toBe(0);
});

test('is 0 without foliage', () => {
  expect(estimateAffectedFraction(createImage(() => BROWN))).toBe(0);
});

test('counts yellow foliage', () => {
  const image = createImage((x) => (x < 25 ? YELLOW : GREEN));

  expect(estimateAffectedFraction(image)).toBe(0.25);
});

test('counts a brown lesion inside a leaf', () => {
  const image = createImage((x, y) => (x >= 40 && x < 50 && y >= 40 && y < 50 ? BROWN : GREEN));

  expect(estimateAffectedFraction(image)).toBe(0.01);
});

test('ignores brown soil beside a leaf', () => {
  const image = createImage((x) => (x < 50 ? BROWN : GREEN));

  expect(estimateAffectedFraction(image)).toBe(0);
});
