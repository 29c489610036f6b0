import type { ReelFailureCode } from '@plotling/contract';
import { FfmpegNotFoundError } from '../../adapters/video/video-errors';

/** A failure whose `code` the reel's owner is told. */
export class RenderFailure extends Error {
  constructor(
    readonly code: ReelFailureCode,
    message: string,
  ) {
    super(message);
  }
}

export function getFailureCode(error: unknown): ReelFailureCode {
  if (error instanceof RenderFailure) return error.code;
  return error instanceof FfmpegNotFoundError ? 'ffmpegMissing' : 'renderFailed';
}
