import type { ReelFailureCode } from '@plotling/contract';
import { FfmpegNotFoundError } from '../../../adapters/video/video-errors';
import { isConnectionError } from '../../../database/connection-error';
import { ApiError } from '../../../lib/api-error';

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

/** Whether the database or the media store was unreachable, so that another attempt may succeed. */
export function isOutageError(error: unknown): boolean {
  if (error instanceof ApiError) return error.code === 'mediaStoreUnavailable';
  return error instanceof Error && isConnectionError(error);
}
