import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createSilence, encodePcm } from '../music/audio';
import { BEATS_PER_BAR, getBeatSeconds } from '../music/moods';
import { synthesizeMusic } from '../music/synthesize-music';
import { encodeVideo } from './ffmpeg-encoder';
import { FRAME_RATE } from './frames/geometry';
import { generateFrames, type Scene } from './frames/timeline';
import { openBitmap } from './graphics/bitmap';
import { analyzePhotos, type Photo } from './photos/photo';
import { createReelScenes } from './templates/reel';
import { createTimelapseScenes } from './templates/timelapse';
import { createEndScene, createTitleCard } from './templates/title-cards';
import { createWeeklyScenes } from './templates/weekly';
import { POSTER_FILE_NAME, VIDEO_FILE_NAME, type RenderRequest } from './render-protocol';
import type { RenderOptions, Storyboard } from './video-renderer';

/** Writes the video and its poster into `outputDirectory`; returns the duration in seconds. */
export async function renderStoryboard(
  { storyboard, ffmpegPath, encoderSettings, outputDirectory }: RenderRequest,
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
  const framesPerBeat = Math.round(getBeatSeconds(mood === 'mute' ? 'sunny' : mood) * FRAME_RATE);
  const frameCount = scenes.reduce((sum, scene) => sum + scene.beatCount * framesPerBeat, 0);
  const durationSeconds = frameCount / FRAME_RATE;

  signal.throwIfAborted();
  const audioPath = join(outputDirectory, 'audio.pcm');
  await writeFile(audioPath, createSoundtrack(mood, durationSeconds));

  await encodeVideo({
    ffmpegPath,
    encoderSettings,
    frames: reportProgress(generateFrames(scenes, framesPerBeat), frameCount, onProgress),
    keyframeInterval: BEATS_PER_BAR * framesPerBeat,
    audioPath,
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

function createSoundtrack(mood: Storyboard['mood'], durationSeconds: number): Buffer {
  return encodePcm(
    mood === 'mute' ? createSilence(durationSeconds) : synthesizeMusic(mood, durationSeconds),
  );
}

/** Stops at 99, because ffmpeg still has to finish the file after the last frame. */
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
    const percent = Math.floor((99 * writtenCount) / frameCount);
    if (percent > reportedPercent) onProgress(percent);
    reportedPercent = percent;
  }
}
