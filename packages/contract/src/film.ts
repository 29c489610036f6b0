import { z } from 'zod';
import { candidateSchema } from './identification';

export const FILM_LIMITS = {
  durationSeconds: 60,
  frameIntervalSeconds: 2,
  frameCount: 30,
  /** Frames in flight at once, so that one uploads while another is analyzed. */
  concurrentFrames: 2,
} as const;

export const frameAnalysisSchema = z.object({
  /** Each species once. Uncertain ones are left out. */
  detections: z.array(candidateSchema),
});
export type FrameAnalysis = z.infer<typeof frameAnalysisSchema>;
