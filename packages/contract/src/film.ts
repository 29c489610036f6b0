import { z } from 'zod';
import { candidateSchema } from './identification';
import { photoSchema } from './photo';

export const FILM_LIMITS = {
  durationSeconds: 60,
  frameIntervalSeconds: 2,
  frameCount: 30,
  /** Frames in flight at once, so that one uploads while another is analyzed. */
  concurrentFrames: 2,
} as const;

/** A camera that stops at the limit overshoots it by a fraction of a second. */
export function isFilmTooLong(durationSeconds: number): boolean {
  return Math.floor(durationSeconds) > FILM_LIMITS.durationSeconds;
}

/** The middle of each interval in seconds, which avoids the shaky first and last moments. */
export function listFrameTimes(durationSeconds: number): number[] {
  const { frameCount, frameIntervalSeconds } = FILM_LIMITS;
  if (durationSeconds < frameIntervalSeconds) return [durationSeconds / 2];
  const times = Array.from(
    { length: frameCount },
    (_, index) => (index + 0.5) * frameIntervalSeconds,
  );
  return times.filter((time) => time < durationSeconds);
}

/** Calls `processFrame` for each frame in order, with `concurrentFrames` calls in flight. */
export async function processFrames<Frame>(
  frames: Frame[],
  processFrame: (frame: Frame) => Promise<void>,
): Promise<void> {
  const queue = [...frames];
  async function drainQueue() {
    for (let frame = queue.shift(); frame !== undefined; frame = queue.shift()) {
      await processFrame(frame);
    }
  }
  await Promise.all(Array.from({ length: FILM_LIMITS.concurrentFrames }, drainQueue));
}

export const frameAnalysisSchema = z.object({
  /** Each species once, with its part of the frame as `photo`. Uncertain ones are left out. */
  detections: z.array(candidateSchema.extend({ photo: photoSchema })),
});
export type FrameAnalysis = z.infer<typeof frameAnalysisSchema>;
