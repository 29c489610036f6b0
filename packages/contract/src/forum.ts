import { z } from 'zod';
import { authorSchema } from './author';
import { extraPhotoIdsSchema } from './identification';
import { LIMITS } from './limits';
import { pageQuerySchema } from './pagination';
import { photoSchema } from './photo';
import { createTextSchema, dateTimeSchema, idSchema, searchQuerySchema } from './primitives';
import { speciesSchema } from './species';

export const FORUM_CATEGORIES = [
  'general',
  'identification',
  'vegetables',
  'fruit',
  'flowers',
  'houseplants',
  'problems',
  'soil',
] as const;
const forumCategorySchema = z.enum(FORUM_CATEGORIES);
export type ForumCategory = z.infer<typeof forumCategorySchema>;

const forumEntrySchema = z.object({
  id: idSchema,
  authorId: idSchema,
  author: authorSchema,
  body: z.string(),
  /** Only its author receives a hidden topic or reply. */
  hidden: z.boolean(),
  createdAt: dateTimeSchema,
  editedAt: dateTimeSchema.nullable(),
});

export const forumTopicSchema = forumEntrySchema.extend({
  title: z.string(),
  category: forumCategorySchema,
  photo: photoSchema.nullable(),
  /** Empty unless `category` is `identification`. */
  extraPhotos: z.array(photoSchema),
  /** Whether the author has accepted a species suggestion. */
  isIdentified: z.boolean(),
  replyCount: z.int(),
  /** When the topic or its newest reply was written. Lists are sorted by it. */
  lastActiveAt: dateTimeSchema,
  /** Set when a search found the topic only through a reply. */
  matchingReply: z.object({ id: idSchema, excerpt: z.string() }).optional(),
});
export type ForumTopic = z.infer<typeof forumTopicSchema>;

export const forumReplySchema = forumEntrySchema.extend({
  topicId: idSchema,
  /** Set on a species suggestion, whose `body` is the scientific name. */
  speciesName: z.string().nullable(),
});
export type ForumReply = z.infer<typeof forumReplySchema>;

export const replyInputSchema = z.object({ body: createTextSchema(LIMITS.bodyLength) });
export type ReplyInput = z.infer<typeof replyInputSchema>;

export const createTopicSchema = replyInputSchema.extend({
  title: createTextSchema(LIMITS.topicTitleLength),
  category: forumCategorySchema,
  /** Required if `category` is `identification`, which alone takes `extraPhotoIds`. */
  photoId: idSchema.nullish(),
  extraPhotoIds: extraPhotoIdsSchema.optional(),
});
export type CreateTopicInput = z.infer<typeof createTopicSchema>;

export const updateTopicSchema = createTopicSchema.omit({ extraPhotoIds: true }).partial();
export type UpdateTopicInput = z.infer<typeof updateTopicSchema>;

export const topicQuerySchema = pageQuerySchema.extend({
  category: forumCategorySchema.optional(),
  q: searchQuerySchema.shape.q.optional(),
  /** `own` selects the topics that the user started or replied in. */
  scope: z.enum(['own']).optional(),
});
export type TopicQuery = z.infer<typeof topicQuerySchema>;

export const speciesNameInputSchema = z.object({
  speciesName: createTextSchema(LIMITS.speciesNameLength),
});

/** The replies of an identification topic that name the same species. */
export const speciesSuggestionSchema = z.object({
  speciesName: z.string(),
  /** Null if `speciesName` is free text. */
  careSheet: speciesSchema.nullable(),
  supporterCount: z.int(),
  /** The viewer's reply, if they are among the supporters. Deleting it withdraws their support. */
  ownReplyId: idSchema.nullable(),
  isAccepted: z.boolean(),
});
export type SpeciesSuggestion = z.infer<typeof speciesSuggestionSchema>;
