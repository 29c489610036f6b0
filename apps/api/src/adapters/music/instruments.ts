import { applyFades, countSamples, SAMPLE_RATE } from './audio';

/** Synthesizes one mono note that is held for `holdSeconds`. Drums ignore both parameters. */
export type Instrument = (frequencyHz: number, holdSeconds: number) => Float32Array;

interface Timbre {
  attackSeconds: number;
  releaseSeconds: number;
  /** Sine partials; `ratio` multiplies the note's frequency. */
  partials: { ratio: number; amplitude: number; decaySeconds: number }[];
}

const MAX_PARTIAL_HZ = 12_000;

function createAdditiveInstrument({ attackSeconds, releaseSeconds, partials }: Timbre): Instrument {
  return (frequencyHz, holdSeconds) => {
    const samples = new Float32Array(countSamples(holdSeconds + releaseSeconds));
    for (const { ratio, amplitude, decaySeconds } of partials) {
      if (frequencyHz * ratio > MAX_PARTIAL_HZ) continue;
      addDampedSine(samples, frequencyHz * ratio, amplitude, decaySeconds);
    }
    applyFades(samples, attackSeconds, releaseSeconds);
    return samples;
  };
}

/** Uses the recurrence of a two-pole resonator, which avoids `sin` and `exp` for each sample. */
function addDampedSine(
  samples: Float32Array,
  frequencyHz: number,
  amplitude: number,
  decaySeconds: number,
): void {
  const angle = (2 * Math.PI * frequencyHz) / SAMPLE_RATE;
  const radius = Math.exp(-1 / (decaySeconds * SAMPLE_RATE));
  const feedback = 2 * radius * Math.cos(angle);
  let previous = 0;
  let current = amplitude * radius * Math.sin(angle);
  for (let index = 1; index < samples.length; index++) {
    samples[index]! += current;
    const next = feedback * current - radius * radius * previous;
    previous = current;
    current = next;
  }
}

function createDrum(
  decaySeconds: number,
  getSample: (seconds: number, noise: number) => number,
): Instrument {
  return () => {
    // A seeded Lehmer generator keeps renders reproducible.
    let state = 12_345;
    const samples = new Float32Array(countSamples(decaySeconds * 6)).map((_, index) => {
      const previousState = state;
      state = (state * 48_271) % 0x7fffffff;
      const highPassNoise = (state - previousState) / 0x7fffffff;
      const seconds = index / SAMPLE_RATE;
      return getSample(seconds, highPassNoise) * Math.exp(-seconds / decaySeconds);
    });
    applyFades(samples, 0.003, decaySeconds);
    return samples;
  };
}

export const PLUCKED_STRING = createAdditiveInstrument({
  attackSeconds: 0.004,
  releaseSeconds: 0.15,
  partials: [1, 2, 3, 4, 5, 6, 7].map((ratio) => ({
    ratio,
    amplitude: 0.7 / ratio ** 1.3,
    decaySeconds: 0.55 / ratio ** 0.8,
  })),
});

export const MARIMBA = createAdditiveInstrument({
  attackSeconds: 0.003,
  releaseSeconds: 0.4,
  partials: [
    { ratio: 1, amplitude: 1, decaySeconds: 0.36 },
    { ratio: 4, amplitude: 0.25, decaySeconds: 0.07 },
    { ratio: 9.9, amplitude: 0.06, decaySeconds: 0.02 },
  ],
});

export const MUSIC_BOX = createAdditiveInstrument({
  attackSeconds: 0.003,
  releaseSeconds: 0.7,
  partials: [
    { ratio: 1, amplitude: 0.7, decaySeconds: 0.7 },
    { ratio: 2, amplitude: 0.15, decaySeconds: 0.45 },
    { ratio: 3, amplitude: 0.07, decaySeconds: 0.25 },
    { ratio: 6.27, amplitude: 0.07, decaySeconds: 0.07 },
  ],
});

export const ELECTRIC_PIANO = createAdditiveInstrument({
  attackSeconds: 0.006,
  releaseSeconds: 0.45,
  partials: [
    { ratio: 1, amplitude: 0.6, decaySeconds: 1.3 },
    { ratio: 2.001, amplitude: 0.24, decaySeconds: 0.7 },
    { ratio: 3.003, amplitude: 0.1, decaySeconds: 0.4 },
    { ratio: 4.006, amplitude: 0.05, decaySeconds: 0.25 },
    { ratio: 7, amplitude: 0.02, decaySeconds: 0.08 },
  ],
});

export const PAD = createAdditiveInstrument({
  attackSeconds: 0.5,
  releaseSeconds: 0.7,
  partials: [1, 2.003, 1.997, 3.004, 3.995].map((ratio) => ({
    ratio,
    amplitude: 0.6 / ratio ** 2,
    decaySeconds: 10,
  })),
});

export const SQUARE_LEAD = createAdditiveInstrument({
  attackSeconds: 0.005,
  releaseSeconds: 0.04,
  partials: [1, 3, 5, 7, 9].map((ratio) => ({ ratio, amplitude: 1 / ratio, decaySeconds: 0.3 })),
});

/** Strong overtones keep the line audible on a phone's speaker. */
export const BASS = createAdditiveInstrument({
  attackSeconds: 0.01,
  releaseSeconds: 0.08,
  partials: [
    { ratio: 1, amplitude: 0.7, decaySeconds: 0.9 },
    { ratio: 2, amplitude: 0.4, decaySeconds: 0.5 },
    { ratio: 3, amplitude: 0.2, decaySeconds: 0.3 },
    { ratio: 4, amplitude: 0.1, decaySeconds: 0.2 },
  ],
});

/** The pitch falls from 155 Hz to 55 Hz. */
export const KICK = createDrum(0.06, (seconds) =>
  Math.sin(2 * Math.PI * (55 * seconds + 2 * (1 - Math.exp(-seconds / 0.02)))),
);

export const SNARE = createDrum(
  0.04,
  (seconds, noise) => 0.7 * noise + 0.5 * Math.sin(2 * Math.PI * 190 * seconds),
);

export const SHAKER = createDrum(0.02, (_, noise) => noise);
