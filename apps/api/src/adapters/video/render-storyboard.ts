import { join } from 'node:path';
import { BEATS_PER_BAR } from '../music/moods';
import { addSoundtrack, encodeFrames } from './ffmpeg-encoder';
import { FRAME_RATE } from './frames/geometry';
import { generateFrames, type Scene } from './frames/timeline';
import { openBitmap } from './graphics/bitmap';
import { analyzePhotos, type Photo } from './photos/photo';
import { createReelScenes } from './templates/reel';
import { createTimelapseScenes } from './templates/timelapse';
import { createEndScene, createTitleCard } from './templates/title-cards';
import { createWeeklyScenes } from './templates/weekly';
import { POSTER_FILE_NAME, VIDEO_FILE_NAME, type RenderRequest } from './render-protocol';
import { countFramesPerBeat, createSoundtrack } from './soundtrack';
import type { RenderOptions, Storyboard } from './video-renderer';

const SILENT_VIDEO_FILE_NAME = 'silent.mp4';
/** The rest is for the soundtrack. */
const LAST_FRAME_PERCENT = 95;

/** Writes the video and its poster into `outputDirectory`; returns the duration in seconds. */
export async function renderStoryboard(
  storyboard: Storyboard,
  { ffmpegPath, encoderSettings, outputDirectory }: RenderRequest,
  { onProgress, signal }: RenderOptions,
): Promise<number> {
  const photos = await analyzePhotos(storyboard.photos);
  const titleCard = await createTitleCard(storyboard, photos.at(-1)!);
  await openBitmap(titleCard.poster)
    .jpeg({ quality: 85 })
    .toFile(join(outputDirectory, POSTER_FILE_NAME));

  const scenes = [
    titleCard.scene,
    ...(await createTemplateScenes(storyboard, photos)),
    createEndScene(),
  ];
  const { mood } = storyboard;
  const framesPerBeat = countFramesPerBeat(mood);
  const frameCount = scenes.reduce((sum, scene) => sum + scene.beatCount * framesPerBeat, 0);
  const durationSeconds = frameCount / FRAME_RATE;

  const silentVideoPath = join(outputDirectory, SILENT_VIDEO_FILE_NAME);
  const frames = reportProgress(generateFrames(scenes, framesPerBeat), frameCount, onProgress);
  await encodeFrames(frames, {
    ffmpegPath,
    encoderSettings,
    keyframeInterval: BEATS_PER_BAR * framesPerBeat,
    outputPath: silentVideoPath,
    signal,
  });
  // A second step, so that the samples and x264's frames are never in memory together.
  await addSoundtrack(createSoundtrack(mood, durationSeconds), {
    ffmpegPath,
    inputPath: silentVideoPath,
    outputPath: join(outputDirectory, VIDEO_FILE_NAME),
    signal,
  });
  return durationSeconds;
}

async function createTemplateScenes(storyboard: Storyboard, photos: Photo[]): Promise<Scene[]> {
  switch (storyboard.template) {
    case 'reel':
      return createReelScenes(photos);
    case 'timelapse':
      return createTimelapseScenes(photos, storyboard.title);
    case 'weekly':
      return createWeeklyScenes(photos, storyboard.title, storyboard.figures ?? []);
  }
}

async function* reportProgress(
  frames: AsyncIterable<Uint8Array>,
  frameCount: number,
  onProgress: RenderOptions['onProgress'],
): AsyncGenerator<Uint8Array> {
  let writtenCount = 0;
  let reportedPercent = 0;
  for await (const frame of frames) {
    yield frame;
    writtenCount++;
    const percent = Math.floor((LAST_FRAME_PERCENT * writtenCount) / frameCount);
    if (percent > reportedPercent) onProgress(percent);
    reportedPercent = percent;
  }
}
