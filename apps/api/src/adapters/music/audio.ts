export const SAMPLE_RATE = 48_000;

/** Two channels of equal length at `SAMPLE_RATE`; full scale is 1. */
export type StereoAudio = [left: Float32Array, right: Float32Array];

export function countSamples(seconds: number): number {
  return Math.round(seconds * SAMPLE_RATE);
}

export function createSilence(durationSeconds: number): StereoAudio {
  const sampleCount = countSamples(durationSeconds);
  return [new Float32Array(sampleCount), new Float32Array(sampleCount)];
}

/** Returns views of `samples`, of which the last may be shorter than `blockLength`. */
export function splitBlocks(samples: Float32Array, blockLength: number): Float32Array[] {
  return Array.from({ length: Math.ceil(samples.length / blockLength) }, (_, index) =>
    samples.subarray(index * blockLength, (index + 1) * blockLength),
  );
}

/** Yields `audio` second by second, as headerless, interleaved, signed 16-bit little-endian PCM. */
export function* encodePcm([left, right]: StereoAudio): Generator<Buffer> {
  for (let start = 0; start < left.length; start += SAMPLE_RATE) {
    const sampleCount = Math.min(SAMPLE_RATE, left.length - start);
    const view = new DataView(new ArrayBuffer(sampleCount * 4));
    for (let index = 0; index < sampleCount; index++) {
      view.setInt16(index * 4, left[start + index]! * 0x7fff, true);
      view.setInt16(index * 4 + 2, right[start + index]! * 0x7fff, true);
    }
    yield Buffer.from(view.buffer);
  }
}

/** Applies a linear fade-in and fade-out in place. */
export function applyFades(
  samples: Float32Array,
  fadeInSeconds: number,
  fadeOutSeconds: number,
): void {
  const fadeInLength = Math.min(countSamples(fadeInSeconds), samples.length);
  const fadeOutLength = Math.min(countSamples(fadeOutSeconds), samples.length);
  for (let index = 0; index < fadeInLength; index++) {
    samples[index]! *= index / fadeInLength;
  }
  for (let index = 0; index < fadeOutLength; index++) {
    samples[samples.length - 1 - index]! *= index / fadeOutLength;
  }
}
