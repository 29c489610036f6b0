import { COMPOSITIONS, type Bar, type Composition, type Part } from './compositions';
import type { Instrument } from './instruments';
import { getBarSeconds, type Mood } from './moods';

export interface Note {
  instrument: Instrument;
  frequencyHz: number;
  startSeconds: number;
  holdSeconds: number;
  gain: number;
  pan: number;
}

const STEPS_PER_BAR = 8;
const STEP_ACCENTS = [1, 0.75, 0.88, 0.8, 0.94, 0.75, 0.88, 0.75];
const STRUM_INTERVAL_SECONDS = 0.011;
const SEMITONES_FROM_A: Record<string, number> = { C: -9, D: -7, E: -5, F: -4, G: -2, A: 0, B: 2 };
const ACCIDENTAL_SEMITONES: Record<string, number> = { '#': 1, b: -1, '': 0 };

/** Repeats the mood's theme for `barCount` bars, of which the last two are its ending. */
export function arrangeNotes(mood: Mood, barCount: number): Note[] {
  const composition = COMPOSITIONS[mood];
  const { leadInstruments, theme, accompaniment } = composition;
  const barSeconds = getBarSeconds(mood);

  return Array.from({ length: barCount }, (_, barIndex) => {
    const bar = selectBar(composition, barIndex, barCount);
    const repeatIndex = Math.floor(Math.max(0, Math.min(barIndex, barCount - 3)) / theme.length);
    const instrument = leadInstruments[repeatIndex % leadInstruments.length]!;
    const lead: Part = { instrument, pattern: bar.melody, gain: 1, pan: 0.15 };
    const parts = bar === composition.finalBar ? accompaniment.map(holdFirstStep) : accompaniment;
    return [lead, ...parts].flatMap((part) =>
      arrangePart(part, bar.chord, barIndex * barSeconds, barSeconds / STEPS_PER_BAR),
    );
  }).flat();
}

function selectBar(composition: Composition, barIndex: number, barCount: number): Bar {
  if (barIndex === barCount - 1) return composition.finalBar;
  if (barIndex === barCount - 2) return composition.cadenceBar;
  return composition.theme[barIndex % composition.theme.length]!;
}

function holdFirstStep(part: Part): Part {
  const [firstToken] = part.pattern.split(' ');
  return { ...part, pattern: `${firstToken} - - - - - - -` };
}

function arrangePart(
  { instrument, pattern, gain, pan }: Part,
  chord: string,
  barStartSeconds: number,
  stepSeconds: number,
): Note[] {
  const tokens = pattern.split(' ');
  return tokens.flatMap((token, stepIndex) => {
    let stepCount = 1;
    while (tokens[stepIndex + stepCount] === '-') stepCount++;
    return resolvePitches(token, chord).map((pitch, strumIndex) => ({
      instrument,
      frequencyHz: parseFrequency(pitch),
      startSeconds: barStartSeconds + stepIndex * stepSeconds + strumIndex * STRUM_INTERVAL_SECONDS,
      holdSeconds: stepCount * stepSeconds,
      gain: gain * STEP_ACCENTS[stepIndex]!,
      pan,
    }));
  });
}

function resolvePitches(token: string, chord: string): string[] {
  if (token === '-' || token === '.') return [];
  if (!/^\d+$/.test(token)) return [token];
  const chordPitches = chord.split(' ');
  return [...token].map((digit) => chordPitches[Number(digit)]!);
}

/** Converts scientific pitch notation, such as `F#4`, to hertz. */
function parseFrequency(pitch: string): number {
  const match = /^([A-G])([#b]?)(\d)$/.exec(pitch);
  if (!match) throw new Error(`pitch "${pitch}" is not in scientific pitch notation`);
  const [, letter, accidental, octave] = match;
  const semitones = SEMITONES_FROM_A[letter!]! + ACCIDENTAL_SEMITONES[accidental!]!;
  return 440 * 2 ** (Number(octave) - 4 + semitones / 12);
}
