import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { beforeAll, describe, expect, it, vi } from 'vitest';
import { createFfmpegRenderer, type FfmpegRendererOptions } from './ffmpeg-renderer';
import { createJpeg, PORTRAIT } from './test/photos';
import { isolateTemporaryDirectory } from './test/temporary-directory';
import { FfmpegNotFoundError, InvalidStoryboardError, VideoRenderError } from './video-errors';
import type { Storyboard } from './video-renderer';

vi.setConfig({ hookTimeout: 120_000, testTimeout: 120_000 });

const temporaryDirectory = isolateTemporaryDirectory();

const photo = { jpeg: await createJpeg(PORTRAIT, 'green') };
const storyboard: Storyboard = {
  template: 'reel',
  title: 'Garden',
  photos: [photo, photo, photo],
  mood: 'mute',
};

function captureError(changes: Partial<Storyboard>, options?: Partial<FfmpegRendererOptions>) {
  return createFfmpegRenderer({ ffmpegPath: 'ffmpeg', ...options })
    .renderVideo(
      { ...storyboard, ...changes },
      { onProgress: () => {}, signal: new AbortController().signal },
    )
    .catch((error) => error);
}

it.each([2, 31])('rejects %i photos', async (photoCount) => {
  const error = await captureError({ photos: Array(photoCount).fill(photo) });
  expect(error).toEqual(
    new InvalidStoryboardError(`photos.length must be from 3 to 30, got ${photoCount}`),
  );
});

it('rejects 7 figures', async () => {
  const error = await captureError({ figures: Array(7).fill({ value: '1', label: 'task' }) });
  expect(error).toEqual(new InvalidStoryboardError('figures.length must be at most 6, got 7'));
});

it('names the index of a truncated photo', async () => {
  const error = await captureError({
    photos: [photo, { jpeg: photo.jpeg.subarray(0, 900) }, photo],
  });
  expect(error).toBeInstanceOf(InvalidStoryboardError);
  expect(error.message).toContain('photos[1]');
});

it('rejects with FfmpegNotFoundError when ffmpegPath does not exist', async () => {
  const error = await captureError({}, { ffmpegPath: join(temporaryDirectory, 'missing-ffmpeg') });
  expect(error).toBeInstanceOf(FfmpegNotFoundError);
});

it("includes ffmpeg's stderr when ffmpeg fails", async () => {
  const error = await captureError({}, { encoderSettings: ['-preset', 'unknown-preset'] });
  expect(error).toBeInstanceOf(VideoRenderError);
  expect(error.message).toContain('unknown-preset');
});

it('rejects with the reason of a signal that is already aborted', async () => {
  const signal = AbortSignal.abort();
  const renderer = createFfmpegRenderer({ ffmpegPath: 'ffmpeg' });
  await expect(renderer.renderVideo(storyboard, { onProgress: () => {}, signal })).rejects.toBe(
    signal.reason,
  );
});

describe('abort during encoding', () => {
  const controller = new AbortController();
  let error: unknown;
  let wasFfmpegRunning = false;

  function isFfmpegRunning() {
    const commands = execFileSync('ps', ['-A', '-ww', '-o', 'args='], { encoding: 'utf8' });
    return commands.includes(join(temporaryDirectory, 'plotling-render-'));
  }

  beforeAll(async () => {
    const onProgress = () => {
      wasFfmpegRunning = isFfmpegRunning();
      controller.abort();
    };
    error = await createFfmpegRenderer({ ffmpegPath: 'ffmpeg' })
      .renderVideo(storyboard, { onProgress, signal: controller.signal })
      .catch((reason) => reason);
  });

  it("rejects with the signal's reason", () => {
    expect(error).toBe(controller.signal.reason);
  });

  it('kills ffmpeg', () => {
    expect(wasFfmpegRunning).toBe(true);
    expect(isFfmpegRunning()).toBe(false);
  });

  it('deletes its temporary files', () => {
    expect(readdirSync(temporaryDirectory).join()).not.toContain('plotling-render-');
  });
});
