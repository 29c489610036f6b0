import { MUSIC_MOODS } from '@plotling/contract';
import { expect, it } from 'vitest';
import { arrangeNotes } from './arrangement';
import { COMPOSITIONS } from './compositions';
import { BASS } from './instruments';
import { getBeatSeconds } from './moods';

it.each(MUSIC_MOODS)('%s has 8 steps in every melody and pattern', (mood) => {
  const { theme, cadenceBar, finalBar, accompaniment } = COMPOSITIONS[mood];
  const melodies = [...theme, cadenceBar, finalBar].map((bar) => bar.melody);
  const patterns = accompaniment.map((part) => part.pattern);
  expect([...melodies, ...patterns].filter((steps) => steps.split(' ').length !== 8)).toEqual([]);
});

it.each(MUSIC_MOODS)('%s has a beat of a whole number of frames at 30 fps', (mood) => {
  const frameCount = getBeatSeconds(mood) * 30;
  expect(frameCount).toBeCloseTo(Math.round(frameCount), 9);
});

it.each([4, 7, 32])('ends a piece of %i bars on the tonic', (barCount) => {
  const tonicHz = 130.81;
  const lastBassNote = arrangeNotes('sunny', barCount).findLast((note) => note.instrument === BASS);
  expect(lastBassNote?.frequencyHz).toBeCloseTo(tonicHz, 1);
});
