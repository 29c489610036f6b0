import { spawn } from 'node:child_process';
import { once } from 'node:events';
import type { Writable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { SAMPLE_RATE } from '../music/audio';
import { FRAME, FRAME_RATE } from './frames/geometry';
import { FfmpegNotFoundError, VideoRenderError } from './video-errors';

/** ffmpeg arguments that configure libx264. */
export type EncoderSettings = string[];

/** The camera moves steadily and the cuts are known, so x264 need not look for fades or cuts. */
export const DEFAULT_ENCODER_SETTINGS: EncoderSettings = [
  ['-preset', 'superfast', '-crf', '24'],
  ['-x264-params', 'b-adapt=0:weightp=0:scenecut=0'],
].flat();

interface EncodeOptions {
  ffmpegPath: string;
  encoderSettings: EncoderSettings;
  /** BT.709 yuv420p frames. Each is written out before the next is requested. */
  frames: AsyncIterable<Uint8Array>;
  /** Frames from one keyframe to the next. */
  keyframeInterval: number;
  /** A file in the format of `encodePcm`. */
  audioPath: string;
  outputPath: string;
  signal: AbortSignal;
}

/** Settles after ffmpeg has exited. */
export async function encodeVideo(options: EncodeOptions): Promise<void> {
  const { ffmpegPath, frames, signal } = options;
  signal.throwIfAborted();
  const ffmpeg = spawn(ffmpegPath, buildArguments(options), { stdio: ['pipe', 'ignore', 'pipe'] });
  signal.addEventListener('abort', () => ffmpeg.kill('SIGKILL'));
  await once(ffmpeg, 'spawn').catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'ENOENT' && error.code !== 'EACCES') throw error;
    throw new FfmpegNotFoundError(
      `ffmpegPath "${ffmpegPath}" is not an executable (${error.code}); install ffmpeg or correct the path`,
    );
  });

  const completion = Promise.all([text(ffmpeg.stderr), once(ffmpeg, 'close')]);
  try {
    await writeFrames(frames, ffmpeg.stdin);
  } catch (error) {
    ffmpeg.kill('SIGKILL');
    await completion;
    throw error;
  }
  const [stderr] = await completion;
  if (ffmpeg.exitCode !== 0) {
    const status = ffmpeg.signalCode ?? ffmpeg.exitCode;
    throw new VideoRenderError(`ffmpeg exited with ${status}: ${stderr.trim()}`);
  }
}

/** Stops at a write error, which means that ffmpeg has exited; its stderr has the cause. */
async function writeFrames(frames: AsyncIterable<Uint8Array>, stdin: Writable): Promise<void> {
  stdin.on('error', () => {});
  for await (const frame of frames) {
    const writeError = await new Promise((resolve) => stdin.write(frame, resolve));
    if (writeError) return;
  }
  stdin.end();
}

/** No storyboard text is among the arguments: it reaches ffmpeg only as pixels. */
function buildArguments({
  encoderSettings,
  keyframeInterval,
  audioPath,
  outputPath,
}: EncodeOptions): string[] {
  return [
    ['-loglevel', 'error'],
    ['-f', 'rawvideo', '-pixel_format', 'yuv420p', '-framerate', `${FRAME_RATE}`],
    ['-video_size', `${FRAME.width}x${FRAME.height}`, '-i', 'pipe:0'],
    ['-f', 's16le', '-ar', `${SAMPLE_RATE}`, '-ac', '2', '-i', audioPath],
    ['-vf', 'setsar=1,setparams=range=tv:colorspace=bt709:color_primaries=bt709:color_trc=bt709'],
    ['-c:v', 'libx264', ...encoderSettings, '-g', `${keyframeInterval}`],
    // One thread keeps pace with frame generation; more would only add memory.
    ['-threads', '1'],
    ['-c:a', 'aac', '-aac_coder', 'fast', '-b:a', '128k'],
    // Omits input tags, version strings and the SEI unit in which x264 lists its settings.
    ['-map_metadata', '-1', '-fflags', '+bitexact', '-flags', '+bitexact'],
    ['-bsf:v', 'filter_units=remove_types=6'],
    ['-movflags', '+faststart', outputPath],
  ].flat();
}
