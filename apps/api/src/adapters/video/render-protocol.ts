import type { EncoderSettings } from './ffmpeg-encoder';
import { FfmpegNotFoundError, InvalidStoryboardError, VideoRenderError } from './video-errors';
import type { MusicChange, Storyboard } from './video-renderer';

export const VIDEO_FILE_NAME = 'video.mp4';
export const POSTER_FILE_NAME = 'poster.jpg';

/** The only message to the render process. */
export interface RenderRequest {
  source: Storyboard | MusicChange;
  ffmpegPath: string;
  encoderSettings: EncoderSettings;
  outputDirectory: string;
}

const ERROR_CLASSES = { FfmpegNotFoundError, InvalidStoryboardError, VideoRenderError };

/** Structured cloning drops an error's class, so its name is sent instead. */
interface FailureMessage {
  type: 'failure';
  errorName: keyof typeof ERROR_CLASSES;
  errorMessage: string;
}

export type ResultMessage = { type: 'success'; durationSeconds: number } | FailureMessage;

/** A message from the render process. */
export type RenderMessage = { type: 'progress'; percent: number } | ResultMessage;

export function serializeError(error: unknown): FailureMessage {
  const isPermanent =
    error instanceof FfmpegNotFoundError || error instanceof InvalidStoryboardError;
  return {
    type: 'failure',
    errorName: isPermanent ? error.name : 'VideoRenderError',
    errorMessage: error instanceof Error ? error.message : String(error),
  };
}

export function deserializeError({ errorName, errorMessage }: FailureMessage): Error {
  return new ERROR_CLASSES[errorName](errorMessage);
}
