import { createSilence, type StereoAudio } from '../music/audio';
import { getBeatSeconds } from '../music/moods';
import { synthesizeMusic } from '../music/synthesize-music';
import { FRAME_RATE } from './frames/geometry';
import type { Storyboard } from './video-renderer';

export function countFramesPerBeat(mood: Storyboard['mood']): number {
  return Math.round(getBeatSeconds(mood === 'mute' ? 'sunny' : mood) * FRAME_RATE);
}

export function createSoundtrack(mood: Storyboard['mood'], durationSeconds: number): StereoAudio {
  return mood === 'mute' ? createSilence(durationSeconds) : synthesizeMusic(mood, durationSeconds);
}
