import {
  BASS,
  ELECTRIC_PIANO,
  KICK,
  MARIMBA,
  MUSIC_BOX,
  PAD,
  PLUCKED_STRING,
  SHAKER,
  SNARE,
  SQUARE_LEAD,
  type Instrument,
} from './instruments';
import type { Mood } from './moods';

/** Melodies and patterns have one token per eighth note: `-` holds and `.` rests. */
export interface Bar {
  /** Four pitches, the bass first. */
  chord: string;
  melody: string;
}

export interface Part {
  instrument: Instrument;
  /** Each digit plays the chord's pitch at that index. */
  pattern: string;
  gain: number;
  /** From -1 (left) to 1 (right). */
  pan: number;
}

export interface Composition {
  /** The melody changes instrument each time that `theme` repeats. */
  leadInstruments: Instrument[];
  theme: Bar[];
  /** The second last bar, which leads from any bar of `theme` to `finalBar`. */
  cadenceBar: Bar;
  finalBar: Bar;
  accompaniment: Part[];
}

export const COMPOSITIONS: Record<Mood, Composition> = {
  // C major: strummed strings under a marimba.
  sunny: {
    leadInstruments: [MARIMBA, MUSIC_BOX],
    theme: [
      { chord: 'C3 G3 C4 E4', melody: 'E5 - G5 A5 G5 - E5 C5' },
      { chord: 'F2 A3 C4 F4', melody: 'A4 C5 - F5 - E5 C5 -' },
      { chord: 'A2 A3 C4 E4', melody: 'E5 - A5 B5 C6 - A5 E5' },
      { chord: 'G2 G3 B3 D4', melody: 'G5 - - D5 - . B4 D5' },
      { chord: 'C3 G3 C4 E4', melody: 'E5 - G5 A5 G5 - C6 -' },
      { chord: 'E2 G3 B3 E4', melody: 'B5 G5 - E5 - D5 E5 G5' },
      { chord: 'F2 A3 C4 F4', melody: 'A5 - F5 C5 - F5 G5 A5' },
      { chord: 'G2 G3 B3 D4', melody: 'G5 - D5 - B4 - C5 D5' },
    ],
    cadenceBar: { chord: 'G2 G3 B3 F4', melody: 'G5 - F5 D5 - B4 D5 -' },
    finalBar: { chord: 'C3 G3 C4 E4', melody: 'C5 - - - - - - -' },
    accompaniment: [
      { instrument: PLUCKED_STRING, pattern: '123 - 123 321 - 321 123 32', gain: 0.36, pan: -0.4 },
      { instrument: BASS, pattern: '0 - - 0 0 - - .', gain: 0.7, pan: 0 },
      { instrument: KICK, pattern: '0 . . . 0 . . .', gain: 0.7, pan: 0 },
      { instrument: SNARE, pattern: '. . 0 . . . 0 .', gain: 0.3, pan: 0.1 },
      { instrument: SHAKER, pattern: '. 0 . 0 . 0 . 0', gain: 0.22, pan: 0.5 },
    ],
  },
  // F major: a slow electric piano over seventh chords, without drums.
  calm: {
    leadInstruments: [ELECTRIC_PIANO, MUSIC_BOX],
    theme: [
      { chord: 'F2 A3 C4 E4', melody: 'A4 - - C5 G5 - E5 -' },
      { chord: 'Bb2 F3 A3 D4', melody: 'F5 - - D5 A4 - - -' },
      { chord: 'D3 F3 A3 C4', melody: 'A4 - - C5 E5 - D5 -' },
      { chord: 'A2 G3 C4 E4', melody: 'C5 - - - G4 - A4 -' },
      { chord: 'G2 F3 Bb3 D4', melody: 'Bb4 - - D5 A5 - G5 -' },
      { chord: 'A2 F3 A3 C4', melody: 'F5 - - C5 A4 - C5 -' },
      { chord: 'Bb2 F3 A3 D4', melody: 'D5 - - F5 D5 - C5 -' },
      { chord: 'C3 G3 C4 E4', melody: 'C5 - - - G4 - - -' },
    ],
    cadenceBar: { chord: 'C3 G3 Bb3 E4', melody: 'D5 - C5 - A4 - G4 -' },
    finalBar: { chord: 'F2 F3 A3 C4', melody: 'F4 - - - - - - -' },
    accompaniment: [
      { instrument: ELECTRIC_PIANO, pattern: '1 2 3 2 1 2 3 -', gain: 0.5, pan: -0.4 },
      { instrument: PAD, pattern: '123 - - - - - - -', gain: 0.16, pan: 0.4 },
      { instrument: BASS, pattern: '0 - - - - - - -', gain: 0.65, pan: 0 },
    ],
  },
  // G major: a chiptune lead with off-beat chords.
  playful: {
    leadInstruments: [SQUARE_LEAD, MARIMBA],
    theme: [
      { chord: 'G2 G3 B3 D4', melody: 'G4 B4 . D5 E5 D5 . B4' },
      { chord: 'C3 G3 C4 E4', melody: 'C5 . E5 G5 . E5 C5 .' },
      { chord: 'E2 G3 B3 E4', melody: 'B4 E5 . G5 A5 G5 . E5' },
      { chord: 'D3 F#3 A3 D4', melody: 'F#5 . D5 A4 . A4 B4 A4' },
      { chord: 'G2 G3 B3 D4', melody: 'G4 B4 . D5 G5 - D5 .' },
      { chord: 'B2 F#3 B3 D4', melody: 'F#5 D5 . B4 . D5 F#5 .' },
      { chord: 'A2 A3 C4 E4', melody: 'E5 . A5 G5 E5 . C5 E5' },
      { chord: 'D3 F#3 A3 D4', melody: 'D5 . D5 C5 B4 . A4 .' },
    ],
    cadenceBar: { chord: 'D3 F#3 A3 C4', melody: 'A4 C5 . D5 . E5 F#5 .' },
    finalBar: { chord: 'G2 G3 B3 D4', melody: 'G5 - - - - - - -' },
    accompaniment: [
      { instrument: PLUCKED_STRING, pattern: '123 123 . 123 . 123 . 123', gain: 0.34, pan: -0.4 },
      { instrument: BASS, pattern: '0 . 0 . 0 . 0 0', gain: 0.85, pan: 0 },
      { instrument: KICK, pattern: '0 . 0 . 0 . 0 .', gain: 0.75, pan: 0 },
      { instrument: SNARE, pattern: '. . 0 . . . 0 .', gain: 0.45, pan: 0.1 },
      { instrument: SHAKER, pattern: '. 0 . 0 . 0 0 0', gain: 0.28, pan: 0.5 },
    ],
  },
  // D Lydian: a music box over a harp figure and a pad.
  dreamy: {
    leadInstruments: [MUSIC_BOX, ELECTRIC_PIANO],
    theme: [
      { chord: 'D3 A3 C#4 F#4', melody: 'F#5 - - A5 - - C#6 -' },
      { chord: 'D3 G#3 B3 E4', melody: 'B5 - - G#5 - - E5 -' },
      { chord: 'B2 A3 D4 F#4', melody: 'D5 - F#5 A5 - - B5 -' },
      { chord: 'F#2 A3 C#4 E4', melody: 'A5 - - E5 - - C#5 -' },
      { chord: 'D3 A3 C#4 F#4', melody: 'F#5 - - A5 - - E6 -' },
      { chord: 'C#3 G#3 B3 E4', melody: 'C#6 - B5 G#5 - - E5 -' },
      { chord: 'B2 A3 D4 F#4', melody: 'F#5 - - B5 - - A5 -' },
      { chord: 'E2 G#3 B3 E4', melody: 'G#5 - - E5 - - B4 -' },
    ],
    cadenceBar: { chord: 'A2 A3 C#4 E4', melody: 'A5 - - F#5 - - E5 -' },
    finalBar: { chord: 'D3 A3 D4 F#4', melody: 'D5 - - - - - - -' },
    accompaniment: [
      { instrument: PLUCKED_STRING, pattern: '1 2 3 1 2 3 2 3', gain: 0.4, pan: 0.5 },
      { instrument: PAD, pattern: '123 - - - - - - -', gain: 0.22, pan: -0.4 },
      { instrument: BASS, pattern: '0 - - - - - 0 -', gain: 0.55, pan: 0 },
      { instrument: KICK, pattern: '0 . . 0 . . . .', gain: 0.4, pan: 0 },
      { instrument: SHAKER, pattern: '. . 0 . . . 0 .', gain: 0.1, pan: -0.5 },
    ],
  },
};
