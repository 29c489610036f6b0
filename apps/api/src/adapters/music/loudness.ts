import { countSamples, splitBlocks, type StereoAudio } from './audio';

const TARGET_LOUDNESS_LUFS = -16;
/** Leaves headroom for inter-sample peaks and for the AAC encoder's overshoot. */
const PEAK_CEILING_DBFS = -2;

type Biquad = readonly [b0: number, b1: number, b2: number, a1: number, a2: number];

// The two K-weighting stages of ITU-R BS.1770 at 48 kHz.
const HIGH_SHELF: Biquad = [1.53512486, -2.69169619, 1.19839281, -1.69065929, 0.73248077];
const HIGH_PASS: Biquad = [1, -2, 1, -1.99004745, 0.99007225];
const HOP_LENGTH = countSamples(0.1);
const HOPS_PER_BLOCK = 4;

/** Scales `audio` in place to the target loudness, or less if a peak would pass the ceiling. */
export function normalizeLoudness(audio: StereoAudio): void {
  const gainDb = Math.min(
    TARGET_LOUDNESS_LUFS - measureLoudness(audio),
    PEAK_CEILING_DBFS - 20 * Math.log10(Math.max(...audio.map(measurePeak))),
  );
  const gain = 10 ** (gainDb / 20);
  for (const channel of audio) {
    for (let index = 0; index < channel.length; index++) channel[index]! *= gain;
  }
}

/** Returns the integrated loudness in LUFS, with the relative gate at -10 LU. */
function measureLoudness([left, right]: StereoAudio): number {
  const rightPowers = measureHopPowers(right);
  const hopPowers = measureHopPowers(left).map((power, index) => power + rightPowers[index]!);
  const blockPowers = hopPowers
    .slice(HOPS_PER_BLOCK - 1)
    .map((_, index) => computeMean(hopPowers.slice(index, index + HOPS_PER_BLOCK)));
  const gate = computeMean(blockPowers) / 10;
  return -0.691 + 10 * Math.log10(computeMean(blockPowers.filter((power) => power > gate)));
}

function measureHopPowers(channel: Float32Array): number[] {
  const filters = [HIGH_SHELF, HIGH_PASS].map(createBiquadFilter);
  const weightedHop = new Float32Array(HOP_LENGTH);
  const hops = splitBlocks(channel, HOP_LENGTH).filter((hop) => hop.length === HOP_LENGTH);
  return hops.map((hop) => {
    weightedHop.set(hop);
    for (const applyFilter of filters) applyFilter(weightedHop);
    return measurePower(weightedHop);
  });
}

/** The returned function filters consecutive blocks of one channel in place. */
function createBiquadFilter([b0, b1, b2, a1, a2]: Biquad): (samples: Float32Array) => void {
  const state = { first: 0, second: 0 };
  return (samples) => {
    for (let index = 0; index < samples.length; index++) {
      const input = samples[index]!;
      const output = b0 * input + state.first;
      state.first = b1 * input - a1 * output + state.second;
      state.second = b2 * input - a2 * output;
      samples[index] = output;
    }
  };
}

function measurePower(samples: Float32Array): number {
  let energy = 0;
  for (let index = 0; index < samples.length; index++) energy += samples[index]! * samples[index]!;
  return energy / samples.length;
}

function measurePeak(channel: Float32Array): number {
  let peak = 0;
  for (let index = 0; index < channel.length; index++) {
    peak = Math.max(peak, Math.abs(channel[index]!));
  }
  return peak;
}

function computeMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}
