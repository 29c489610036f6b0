import { z } from 'zod';
import { idSchema } from './primitives';

export const VIDEO_ASPECT_RATIO = 9 / 16;

/** The URLs are signed and expire, like a photo's. */
export const videoSchema = z.object({ id: idSchema, url: z.string(), posterUrl: z.string() });
export type Video = z.infer<typeof videoSchema>;
