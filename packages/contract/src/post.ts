import { z } from 'zod';
import { authorSchema } from './author';
import { audienceSchema } from './garden';
import { LIMITS } from './limits';
import { pageQuerySchema } from './pagination';
import { photoSchema } from './photo';
import { createOptionalTextSchema, dateTimeSchema, idSchema } from './primitives';
import { videoSchema } from './video';

/** The kinds that `POST /posts` accepts. A `reel` post comes from `POST /reels/:id/posts`. */
const POST_KINDS = ['story', 'bloom', 'harvest', 'beforeAfter'] as const;
const postKindSchema = z.enum([...POST_KINDS, 'reel']);
export type PostKind = z.infer<typeof postKindSchema>;

export const postSchema = z.object({
  id: idSchema,
  gardenId: idSchema,
  gardenName: z.string(),
  author: authorSchema,
  kind: postKindSchema,
  text: z.string(),
  /** In the author's order; before, then after for `beforeAfter`. */
  photos: z.array(photoSchema),
  /** Null unless `kind` is `reel`. */
  video: videoSchema.nullable(),
  mediaUrls: z.array(z.string()),
  /** Rounded to 2 decimals, and null unless the garden is on the map. */
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  commentCount: z.int(),
  /** Only its author receives a hidden post. */
  hidden: z.boolean(),
  createdAt: dateTimeSchema,
  editedAt: dateTimeSchema.nullable(),
});
export type Post = z.infer<typeof postSchema>;

export const postTextSchema = z.object({ text: createOptionalTextSchema(LIMITS.bodyLength) });

export const updatePostSchema = postTextSchema.extend({
  /** Any of the user's photos: new uploads or a plant's. */
  photoIds: z
    .array(idSchema)
    .max(LIMITS.photosPerPost)
    .refine((ids) => new Set(ids).size === ids.length, 'must not contain duplicates')
    .optional(),
});
export type UpdatePostInput = z.infer<typeof updatePostSchema>;

export const createReelPostSchema = postTextSchema.extend({
  /** Saved on the garden together with the post, or not at all. */
  audience: audienceSchema.optional(),
});
export type CreateReelPostInput = z.infer<typeof createReelPostSchema>;

export const createPostSchema = updatePostSchema
  .extend({ ...createReelPostSchema.shape, kind: z.enum(POST_KINDS) })
  .refine(({ text, photoIds = [] }) => text !== '' || photoIds.length > 0, {
    path: ['text'],
    message: 'must not be empty in a post without photos',
  })
  .refine(({ kind, photoIds }) => kind !== 'beforeAfter' || photoIds?.length === 2, {
    path: ['photoIds'],
    message: 'must have exactly 2 items for kind beforeAfter',
  });
export type CreatePostInput = z.infer<typeof createPostSchema>;

/** A garden's life feed; with `kind=bloom`, its bloom stories. */
export const postQuerySchema = pageQuerySchema.extend({
  gardenId: idSchema,
  kind: postKindSchema.optional(),
});
export type PostQuery = z.infer<typeof postQuerySchema>;
