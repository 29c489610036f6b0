import { fork } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { extname, join } from 'node:path';
import { DEFAULT_ENCODER_SETTINGS, type EncoderSettings } from './ffmpeg-encoder';
import {
  deserializeError,
  POSTER_FILE_NAME,
  VIDEO_FILE_NAME,
  type RenderMessage,
  type RenderRequest,
  type ResultMessage,
} from './render-protocol';
import { InvalidStoryboardError, VideoRenderError } from './video-errors';
import {
  STORYBOARD_LIMITS,
  type RenderOptions,
  type Storyboard,
  type VideoRenderer,
} from './video-renderer';

export interface FfmpegRendererOptions {
  /** A path, or a command name to look up on PATH. */
  ffmpegPath: string;
  encoderSettings?: EncoderSettings;
}

// The entry point is a sibling of this module both as source (.ts) and in the build (.js).
const MODULE_EXTENSION = extname(import.meta.url);
const RENDER_PROCESS_URL = new URL('render-process' + MODULE_EXTENSION, import.meta.url);
const NODE_ARGUMENTS = MODULE_EXTENSION === '.ts' ? ['--import', 'tsx'] : [];

/** Runs each render in a child process of its own, which pipes frames to ffmpeg. */
export function createFfmpegRenderer({
  ffmpegPath,
  encoderSettings = DEFAULT_ENCODER_SETTINGS,
}: FfmpegRendererOptions): VideoRenderer {
  async function renderSource(source: RenderRequest['source'], options: RenderOptions) {
    const outputDirectory = await mkdtemp(join(tmpdir(), 'plotling-render-'));
    try {
      const request = { source, ffmpegPath, encoderSettings, outputDirectory };
      const result = await runRenderProcess(request, options);
      if (result.type === 'failure') throw deserializeError(result);
      const video = await readFile(join(outputDirectory, VIDEO_FILE_NAME));
      const poster = await readFile(join(outputDirectory, POSTER_FILE_NAME));
      options.onProgress(100);
      return { video, poster, durationSeconds: result.durationSeconds };
    } finally {
      await rm(outputDirectory, { recursive: true, force: true });
    }
  }

  return {
    async renderVideo(storyboard, options) {
      validateCounts(storyboard);
      return renderSource(storyboard, options);
    },
    changeMusic: renderSource,
  };
}

function validateCounts({ photos, figures = [] }: Storyboard): void {
  const { minPhotoCount, maxPhotoCount, maxFigureCount } = STORYBOARD_LIMITS;
  if (photos.length < minPhotoCount || photos.length > maxPhotoCount) {
    throw new InvalidStoryboardError(
      `photos.length must be from ${minPhotoCount} to ${maxPhotoCount}, got ${photos.length}`,
    );
  }
  if (figures.length > maxFigureCount) {
    throw new InvalidStoryboardError(
      `figures.length must be at most ${maxFigureCount}, got ${figures.length}`,
    );
  }
}

function runRenderProcess(
  request: RenderRequest,
  { onProgress, signal }: RenderOptions,
): Promise<ResultMessage> {
  signal.throwIfAborted();
  const child = fork(RENDER_PROCESS_URL, {
    execArgv: NODE_ARGUMENTS,
    env: {
      ...process.env,
      // Pango's default backend on macOS ignores font files that are not installed.
      PANGOCAIRO_BACKEND: 'fontconfig',
      // sharp's operations run one at a time, and each further thread keeps its own malloc arena.
      UV_THREADPOOL_SIZE: '1',
    },
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    signal,
  });

  return new Promise((resolve, reject) => {
    let result: ResultMessage | undefined;
    let cause: Error | undefined;
    child.on('message', (message: RenderMessage) => {
      if (message.type !== 'progress') result = message;
      else if (!signal.aborted) onProgress(message.percent);
    });
    child.on('error', (error) => (cause = error));
    child.on('close', (exitCode, exitSignal) => {
      if (signal.aborted) return reject(signal.reason);
      if (result) return resolve(result);
      const message = `render process exited with ${exitSignal ?? exitCode} and no result`;
      reject(new VideoRenderError(message, { cause }));
    });
    child.send(request);
  });
}
