import { arrangeNotes, type Note } from './arrangement';
import { applyFades, countSamples, createSilence, type StereoAudio } from './audio';
import type { Instrument } from './instruments';
import { normalizeLoudness } from './loudness';
import { getBarSeconds, type Mood } from './moods';
import { applyReverb } from './reverb';

const FADE_IN_SECONDS = 0.15;
const FADE_OUT_SECONDS = 1.5;

/**
 * Synthesizes a piece that starts on a downbeat and resolves in its last bar.
 * Synchronous and CPU-bound: call it outside the API's process.
 */
export function synthesizeMusic(mood: Mood, durationSeconds: number): StereoAudio {
  const barCount = Math.round(durationSeconds / getBarSeconds(mood));
  if (!(barCount >= 1)) {
    throw new RangeError(`durationSeconds ${durationSeconds} is less than one bar of "${mood}"`);
  }

  const audio = createSilence(durationSeconds);
  const notes = arrangeNotes(mood, barCount);
  for (const instrument of new Set(notes.map((note) => note.instrument))) {
    mixInstrument(audio, instrument, notes);
  }
  applyReverb(audio);
  for (const channel of audio) applyFades(channel, FADE_IN_SECONDS, FADE_OUT_SECONDS);
  normalizeLoudness(audio);
  return audio;
}

function mixInstrument(audio: StereoAudio, instrument: Instrument, notes: Note[]): void {
  const sampleCache = new Map<string, Float32Array>();
  for (const note of notes) {
    if (note.instrument !== instrument) continue;
    const cacheKey = `${note.frequencyHz} ${note.holdSeconds}`;
    const samples = sampleCache.get(cacheKey) ?? instrument(note.frequencyHz, note.holdSeconds);
    sampleCache.set(cacheKey, samples);
    mixNote(audio, note, samples);
  }
}

function mixNote([left, right]: StereoAudio, note: Note, samples: Float32Array): void {
  const panAngle = ((note.pan + 1) * Math.PI) / 4;
  const leftGain = note.gain * Math.cos(panAngle);
  const rightGain = note.gain * Math.sin(panAngle);
  const startIndex = countSamples(note.startSeconds);
  const sampleCount = Math.min(samples.length, left.length - startIndex);
  for (let index = 0; index < sampleCount; index++) {
    left[startIndex + index]! += samples[index]! * leftGain;
    right[startIndex + index]! += samples[index]! * rightGain;
  }
}
