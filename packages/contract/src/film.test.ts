import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { FILM_LIMITS, isFilmTooLong, listFrameTimes, processFrames } from './film';

test.each([
  [0.5, 1],
  [20, 10],
  [20.04, 10],
  [60, 30],
  [60.9, 30],
])('a video of %d s has %d frames', (durationSeconds, expectedCount) => {
  expect(listFrameTimes(durationSeconds)).toHaveLength(expectedCount);
});

test('frames are 2 s apart', () => {
  expect(listFrameTimes(6)).toEqual([1, 3, 5]);
});

test.each([
  [60.4, false],
  [61, true],
])('isFilmTooLong(%d) is %s', (durationSeconds, expected) => {
  expect(isFilmTooLong(durationSeconds)).toBe(expected);
});

test('processFrames visits each frame once, in order', async () => {
  const visitedFrames = [];

  await processFrames([0, 1, 2, 3, 4], async (frame) => visitedFrames.push(frame));

  expect(visitedFrames).toEqual([0, 1, 2, 3, 4]);
});

test('processFrames limits the frames in flight', async () => {
  let activeCount = 0;
  let peakCount = 0;

  await processFrames([0, 1, 2, 3, 4], async () => {
    activeCount += 1;
    peakCount = Math.max(peakCount, activeCount);
    await yieldToEventLoop();
    activeCount -= 1;
  });

  expect(peakCount).toBe(FILM_LIMITS.concurrentFrames);
});
