import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { addSoundtrack } from './ffmpeg-encoder';
import { FRAME_RATE } from './frames/geometry';
import { POSTER_FILE_NAME, VIDEO_FILE_NAME, type RenderRequest } from './render-protocol';
import { countFramesPerBeat, createSoundtrack } from './soundtrack';
import { VideoRenderError } from './video-errors';
import type { MusicChange } from './video-renderer';

/** Writes the video and its poster into `outputDirectory`; returns the duration in seconds. */
export async function changeMusic(
  { video, poster, oldMood, newMood }: MusicChange,
  { ffmpegPath, outputDirectory }: RenderRequest,
  signal: AbortSignal,
): Promise<number> {
  const inputPath = join(outputDirectory, 'previous.mp4');
  await writeFile(inputPath, video);
  await writeFile(join(outputDirectory, POSTER_FILE_NAME), poster);

  const oldBeatSeconds = countFramesPerBeat(oldMood) / FRAME_RATE;
  const newBeatSeconds = countFramesPerBeat(newMood) / FRAME_RATE;
  const durationSeconds = Math.round(readDurationSeconds(video) / oldBeatSeconds) * newBeatSeconds;
  await addSoundtrack(createSoundtrack(newMood, durationSeconds), {
    ffmpegPath,
    inputPath,
    timeScale: newBeatSeconds / oldBeatSeconds,
    outputPath: join(outputDirectory, VIDEO_FILE_NAME),
    signal,
  });
  return durationSeconds;
}

/** Reads the version 0 movie header, which faststart puts before the media data. */
function readDurationSeconds(mp4: Buffer): number {
  const headerOffset = mp4.indexOf('mvhd');
  if (headerOffset < 0) throw new VideoRenderError('video has no mvhd box');
  const unitsPerSecond = mp4.readUInt32BE(headerOffset + 16);
  return mp4.readUInt32BE(headerOffset + 20) / unitsPerSecond;
}
