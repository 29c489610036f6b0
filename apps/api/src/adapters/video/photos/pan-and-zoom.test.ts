import { expect, it } from 'vitest';
import { computeCrop } from './pan-and-zoom';

const image = { width: 1104, height: 1472 };
const viewport = { width: 720, height: 1280 };

it('ends centered on the subject', () => {
  const { left, top, width, height } = computeCrop(image, viewport, { x: 0.6, y: 0.45 }, 1);
  expect((left + width / 2) / image.width).toBeCloseTo(0.6);
  expect((top + height / 2) / image.height).toBeCloseTo(0.45);
});

it("stops at the image's edges for a subject in a corner", () => {
  const { left, top, width } = computeCrop(image, viewport, { x: 1, y: 0 }, 1);
  expect(left + width).toBeCloseTo(image.width);
  expect(top).toBeCloseTo(0);
});
