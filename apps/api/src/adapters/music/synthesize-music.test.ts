import { spawnSync } from 'node:child_process';
import { MUSIC_MOODS } from '@plotling/contract';
import { describe, expect, it } from 'vitest';
import { countSamples, encodePcm, type StereoAudio } from './audio';
import { getBarSeconds } from './moods';
import { synthesizeMusic } from './synthesize-music';

/** Measures with ffmpeg's EBU R 128 meter, which is independent of our own. */
function measureLevels(audio: StereoAudio) {
  const options = '-f s16le -ar 48000 -ac 2 -i - -af ebur128=peak=true:framelog=verbose -f null -';
  const { stderr } = spawnSync('ffmpeg', options.split(' '), {
    input: Buffer.concat([...encodePcm(audio)]),
    encoding: 'utf8',
  });
  const summary = stderr.slice(stderr.lastIndexOf('Summary'));
  return {
    loudnessLufs: Number(/I:\s+(\S+) LUFS/.exec(summary)?.[1]),
    truePeakDb: Number(/Peak:\s+(\S+) dBFS/.exec(summary)?.[1]),
  };
}

function measurePeak(samples: Float32Array) {
  return Math.max(...samples.map(Math.abs));
}

describe.each(MUSIC_MOODS)('%s music', (mood) => {
  const durationSeconds = 4 * getBarSeconds(mood);
  const audio = synthesizeMusic(mood, durationSeconds);
  const { loudnessLufs, truePeakDb } = measureLevels(audio);

  it('has the requested duration', () => {
    expect(audio[0].length / 48_000).toBeCloseTo(durationSeconds, 3);
  });

  it('is within 0.5 LU of -16 LUFS', () => {
    expect(Math.abs(loudnessLufs + 16)).toBeLessThanOrEqual(0.5);
  });

  it('keeps its true peak below -1.5 dBFS', () => {
    expect(truePeakDb).toBeLessThan(-1.5);
  });

  it('fades in', () => {
    expect(measurePeak(audio[0].subarray(0, countSamples(0.01)))).toBeLessThan(0.06);
  });

  it('fades out', () => {
    expect(measurePeak(audio[0].subarray(-countSamples(0.02)))).toBeLessThan(0.003);
  });
});

it('rejects a duration of zero', () => {
  expect(() => synthesizeMusic('calm', 0)).toThrow(RangeError);
});
