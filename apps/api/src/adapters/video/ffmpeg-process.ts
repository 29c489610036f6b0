import { spawn } from 'node:child_process';
import { once } from 'node:events';
import type { Writable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { FfmpegNotFoundError, VideoRenderError } from './video-errors';

export interface FfmpegOptions {
  ffmpegPath: string;
  signal: AbortSignal;
}

/** Each chunk is written out before the next is requested. */
type ChunkSource = Iterable<Uint8Array> | AsyncIterable<Uint8Array>;

/** Pipes `input` to ffmpeg's stdin, and settles after ffmpeg has exited. */
export async function runFfmpeg(
  { ffmpegPath, signal }: FfmpegOptions,
  commandArguments: string[],
  input: ChunkSource,
): Promise<void> {
  signal.throwIfAborted();
  const ffmpeg = spawn(ffmpegPath, ['-loglevel', 'error', ...commandArguments], {
    stdio: ['pipe', 'ignore', 'pipe'],
  });
  signal.addEventListener('abort', () => ffmpeg.kill('SIGKILL'));
  await once(ffmpeg, 'spawn').catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'ENOENT' && error.code !== 'EACCES') throw error;
    throw new FfmpegNotFoundError(
      `ffmpegPath "${ffmpegPath}" is not an executable (${error.code}); install ffmpeg or correct the path`,
    );
  });

  const completion = Promise.all([text(ffmpeg.stderr), once(ffmpeg, 'close')]);
  try {
    await writeChunks(input, ffmpeg.stdin);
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
async function writeChunks(chunks: ChunkSource, stdin: Writable): Promise<void> {
  stdin.on('error', () => {});
  for await (const chunk of chunks) {
    const writeError = await new Promise((resolve) => stdin.write(chunk, resolve));
    if (writeError) return;
  }
  stdin.end();
}
