import { z } from 'zod';
import { createPageQuerySchema } from './pagination';
import { photoSchema } from './photo';
import { dateTimeSchema, idSchema } from './primitives';
import { videoSchema } from './video';

export const REEL_LIMITS = { minPhotoCount: 3, maxPhotoCount: 30, unfinishedPerUser: 3 } as const;

export const REEL_TEMPLATES = ['reel', 'timelapse', 'weekly'] as const;
export type ReelTemplate = (typeof REEL_TEMPLATES)[number];

export const MUSIC_MOODS = ['sunny', 'calm', 'playful', 'dreamy'] as const;
export const REEL_MOODS = [...MUSIC_MOODS, 'mute'] as const;
export type ReelMood = (typeof REEL_MOODS)[number];

export const DEFAULT_MOOD_BY_TEMPLATE: Record<ReelTemplate, ReelMood> = {
  reel: 'sunny',
  timelapse: 'dreamy',
  weekly: 'playful',
};

export const reelSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  template: z.enum(REEL_TEMPLATES),
  /** In the video's order. */
  photoIds: z.array(idSchema),
  mood: z.enum(REEL_MOODS),
  state: z.enum(['queued', 'rendering', 'ready', 'failed']),
  percent: z.int(),
  /** Null unless `state` is `failed`. */
  failureCode: z
    .enum(['photoDeleted', 'ffmpegMissing', 'timedOut', 'interrupted', 'renderFailed'])
    .nullable(),
  /** The last finished render. It stays until a version with another mood replaces it. */
  video: videoSchema.nullable(),
  videoUrl: z.string().nullable(),
  createdAt: dateTimeSchema,
});
export type Reel = z.infer<typeof reelSchema>;
export type ReelFailureCode = NonNullable<Reel['failureCode']>;

export function isReelUnfinished({ state }: Pick<Reel, 'state'>): boolean {
  return state === 'queued' || state === 'rendering';
}

const PHOTO_COUNT_MESSAGE = `must have ${REEL_LIMITS.minPhotoCount} to ${REEL_LIMITS.maxPhotoCount} photos`;

export const createReelSchema = z.object({
  template: reelSchema.shape.template,
  /** Any of the user's photos. A timelapse orders them with `sortByCaptureTime`. */
  photoIds: z
    .array(idSchema)
    .min(REEL_LIMITS.minPhotoCount, PHOTO_COUNT_MESSAGE)
    .max(REEL_LIMITS.maxPhotoCount, PHOTO_COUNT_MESSAGE)
    .refine((ids) => new Set(ids).size === ids.length, 'must not contain duplicates'),
  mood: reelSchema.shape.mood.optional(),
});
export type CreateReelInput = z.infer<typeof createReelSchema>;

export const updateReelSchema = reelSchema.pick({ mood: true });

export const studioPhotoSchema = photoSchema
  .pick({ id: true, url: true, thumbnailUrl: true })
  .extend({
    /** Null if the capture date is unknown. */
    takenAt: dateTimeSchema.nullable(),
  });
export type StudioPhoto = z.infer<typeof studioPhotoSchema>;

export const studioPhotoQuerySchema = createPageQuerySchema(60, 2000).extend({
  plantId: idSchema.optional(),
  period: z.enum(['thisWeek']).optional(),
});
export type StudioPhotoQuery = z.infer<typeof studioPhotoQuerySchema>;
export type StudioPhotoFilter = Pick<StudioPhotoQuery, 'plantId' | 'period'>;

export const studioPlantSchema = z.object({
  id: idSchema,
  commonName: z.string(),
  zone: z.string().nullable(),
});
export type StudioPlant = z.infer<typeof studioPlantSchema>;

/** Oldest first. A photo without a capture time keeps its position. */
export function sortByCaptureTime<Item extends { takenAt?: string | null }>(
  photos: Item[],
): Item[] {
  const getTime = ({ takenAt }: Item) => Date.parse(takenAt ?? '');
  const datedPhotos = photos
    .filter((photo) => photo.takenAt)
    .sort((first, second) => getTime(first) - getTime(second));
  return photos.flatMap((photo) => (photo.takenAt ? datedPhotos.splice(0, 1) : [photo]));
}
