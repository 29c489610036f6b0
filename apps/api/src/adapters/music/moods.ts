import type { ReelMood } from '@plotling/contract';

export type Mood = Exclude<ReelMood, 'mute'>;

export const BEATS_PER_BAR = 4;

/** At each tempo a beat lasts a whole number of frames at 30 fps, so cuts never drift. */
const BEATS_PER_MINUTE: Record<Mood, number> = { sunny: 100, calm: 75, playful: 120, dreamy: 90 };

export function getBeatSeconds(mood: Mood): number {
  return 60 / BEATS_PER_MINUTE[mood];
}

export function getBarSeconds(mood: Mood): number {
  return BEATS_PER_BAR * getBeatSeconds(mood);
}
