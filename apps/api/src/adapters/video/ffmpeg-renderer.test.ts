import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { beforeAll, describe, expect, it, vi } from 'vitest';
import { createFfmpegRenderer } from './ffmpeg-renderer';
import { createJpeg, LANDSCAPE, PORTRAIT } from './test/photos';
import { isolateTemporaryDirectory } from './test/temporary-directory';
import {
  classifyColor,
  extractFrames,
  hashVideoStream,
  measurePeakDb,
  probeVideo,
  readPixel,
} from './test/video-inspection';
import type { Storyboard } from './video-renderer';

vi.setConfig({ hookTimeout: 300_000, testTimeout: 60_000 });

const temporaryDirectory = isolateTemporaryDirectory();

const title = "Tom's 100% %{x}: <b>\\";
const circle = '<circle cx="512" cy="288" r="150" fill="magenta"/>';
const photos = [
  { jpeg: await createJpeg(PORTRAIT, 'red'), caption: title },
  { jpeg: await createJpeg(LANDSCAPE, 'lime', circle), caption: 'Ντομάτα' },
  { jpeg: await createJpeg({ width: 33, height: 1001 }, 'blue') },
];

const FASTEST_ENCODER_SETTINGS = ['-preset', 'ultrafast'];

async function renderToFile(storyboard: Storyboard, encoderSettings?: string[]) {
  const percentages: number[] = [];
  const result = await createFfmpegRenderer({ ffmpegPath: 'ffmpeg', encoderSettings }).renderVideo(
    storyboard,
    {
      onProgress: (percent) => percentages.push(percent),
      signal: new AbortController().signal,
    },
  );
  const path = join(temporaryDirectory, `${storyboard.template}.mp4`);
  writeFileSync(path, result.video);
  return { ...result, path, percentages, probe: probeVideo(path) };
}
type Output = Awaited<ReturnType<typeof renderToFile>>;

function readCenterColors(path: string, frameIndexes: number[]) {
  return extractFrames(path, frameIndexes).map((frame) => classifyColor(readPixel(frame)));
}

// At the playful tempo, a beat is 15 frames and a bar is 60.
describe('reel', () => {
  let output: Output;
  beforeAll(async () => {
    output = await renderToFile({
      template: 'reel',
      title,
      subtitle: 'Юни',
      photos,
      mood: 'playful',
    });
  });

  it('is 720x1280 H.264 with stereo AAC', () => {
    expect(output.probe.streams).toMatchObject([
      { codec_name: 'h264', width: 720, height: 1280, pix_fmt: 'yuv420p', r_frame_rate: '30/1' },
      { codec_name: 'aac', channels: 2 },
    ]);
  });

  it('reports the duration of both streams', () => {
    expect(output.durationSeconds).toBe(10);
    for (const stream of output.probe.streams) expect(Number(stream.duration)).toBeCloseTo(10, 1);
  });

  it('puts the moov box before the media data', () => {
    expect(output.video.toString('latin1').match(/moov|mdat/)?.[0]).toBe('moov');
  });

  it('has no tags other than the MP4 brands', () => {
    expect(Object.keys(output.probe.format.tags)).toEqual([
      'major_brand',
      'minor_version',
      'compatible_brands',
    ]);
  });

  it('shows the photos in order', () => {
    expect(readCenterColors(output.path, [90, 150, 210])).toEqual(['red', 'magenta', 'blue']);
  });

  it('cuts on the first frame of a bar', () => {
    expect(readCenterColors(output.path, [119, 120])).toEqual(['red', 'magenta']);
  });

  it('keeps a circle in a landscape photo round', () => {
    const [frame] = extractFrames(output.path, [120]);
    const countMagenta = (length: number, getPixel: (index: number) => number[]) =>
      Array.from({ length }, (_, index) => classifyColor(getPixel(index))).filter(
        (color) => color === 'magenta',
      ).length;
    const width = countMagenta(300, (index) => readPixel(frame, 210 + index, 580));
    const height = countMagenta(300, (index) => readPixel(frame, 360, 430 + index));
    expect(width).toBeLessThan(300);
    expect(width / height).toBeCloseTo(1, 1);
  });

  it('has audible music that does not clip after encoding', () => {
    const peakDb = measurePeakDb(output.path);
    expect(peakDb).toBeGreaterThan(-10);
    expect(peakDb).toBeLessThan(-1);
  });

  it('has a 720x1280 JPEG poster', async () => {
    expect(await sharp(output.poster).metadata()).toMatchObject({
      format: 'jpeg',
      width: 720,
      height: 1280,
    });
  });

  it('reports each percent up to 95, and then 100', () => {
    const framePercentages = Array.from({ length: 95 }, (_, index) => index + 1);
    expect(output.percentages).toEqual([...framePercentages, 100]);
  });

  it('deletes its temporary files', () => {
    expect(readdirSync(temporaryDirectory).join()).not.toContain('plotling-render-');
  });

  describe('with slower music', () => {
    const path = join(temporaryDirectory, 'calm.mp4');
    beforeAll(async () => {
      const { video } = await createFfmpegRenderer({ ffmpegPath: 'ffmpeg' }).changeMusic(
        { video: output.video, poster: output.poster, oldMood: 'playful', newMood: 'calm' },
        { onProgress: () => {}, signal: new AbortController().signal },
      );
      writeFileSync(path, video);
    });

    it('has the same encoded frames', () => {
      expect(hashVideoStream(path)).toBe(hashVideoStream(output.path));
    });

    it('lasts the same five bars in both streams', () => {
      const durations = probeVideo(path).streams.map((stream) => Number(stream.duration));
      expect(durations).toEqual([expect.closeTo(16, 1), expect.closeTo(16, 1)]);
    });
  });
});

describe('timelapse', () => {
  // Muted, the title lasts 72 frames and a photo 36.
  const photoFrameIndexes = [100, 136, 172];
  let output: Output;
  beforeAll(async () => {
    // The marker's position identifies each photo; it is too far to be taken for camera shake.
    const series = ['#505050', '#808080', '#b0b0b0'].map(async (color, index) => ({
      jpeg: await createJpeg(
        PORTRAIT,
        color,
        `<circle cx="${128 + index * 256}" cy="200" r="50"/>`,
      ),
      caption: `${index + 1} May`,
    }));
    output = await renderToFile(
      {
        template: 'timelapse',
        title,
        photos: await Promise.all(series),
        mood: 'mute',
      },
      FASTEST_ENCODER_SETTINGS,
    );
  });

  it('shows the photos in order', () => {
    const markerIndexes = extractFrames(output.path, photoFrameIndexes).map((frame) =>
      [152, 360, 568].findIndex((x) => readPixel(frame, x, 358)[1] < 20),
    );
    expect(markerIndexes).toEqual([0, 1, 2]);
  });

  it('has a silent audio track when muted', () => {
    expect(measurePeakDb(output.path)).toBeLessThan(-90);
  });
});

describe('weekly recap', () => {
  let output: Output;
  beforeAll(async () => {
    const figures = [
      { value: '12', label: 'tasks done' },
      { value: '4,5 mm', label: title },
    ];
    output = await renderToFile(
      { template: 'weekly', title, photos, figures, mood: 'playful' },
      FASTEST_ENCODER_SETTINGS,
    );
  });

  it('shows the photos in order', () => {
    expect(readCenterColors(output.path, [90, 150, 210])).toEqual(['red', 'magenta', 'blue']);
  });

  it('shows a card for each figure in its summary', () => {
    const [frame] = extractFrames(output.path, [300]);
    const cardColors = [600, 758].map((y) => classifyColor(readPixel(frame, 72, y)));
    expect(cardColors).toEqual(['paleBlue', 'paleYellow']);
  });
});
