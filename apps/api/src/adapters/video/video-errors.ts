/** No executable exists at `ffmpegPath`. A retry fails until the operator provides one. */
export class FfmpegNotFoundError extends Error {
  override readonly name = 'FfmpegNotFoundError';
}

/** The storyboard exceeds `STORYBOARD_LIMITS` or has an undecodable photo. A retry fails too. */
export class InvalidStoryboardError extends Error {
  override readonly name = 'InvalidStoryboardError';
}

/** ffmpeg or the render process failed. A retry may succeed. */
export class VideoRenderError extends Error {
  override readonly name = 'VideoRenderError';
}
