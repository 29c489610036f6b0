import { z } from 'zod';
import { authorSchema } from './author';
import { LIMITS } from './limits';
import { anchoredPageQuerySchema } from './pagination';
import { createTextSchema, dateTimeSchema, idSchema } from './primitives';

export const commentSchema = z.object({
  id: idSchema,
  /** The garden's owner may delete the comment, as its author may. */
  gardenId: idSchema,
  /** Null for a comment on the garden page itself. */
  postId: idSchema.nullable(),
  authorId: idSchema,
  author: authorSchema,
  text: z.string(),
  /** Only its author receives a hidden comment. */
  hidden: z.boolean(),
  createdAt: dateTimeSchema,
  editedAt: dateTimeSchema.nullable(),
});
export type Comment = z.infer<typeof commentSchema>;

/** A request names exactly one of the two. */
const commentParentSchema = z.object({ postId: idSchema, gardenId: idSchema }).partial();
export type CommentParent = z.infer<typeof commentParentSchema>;

export const updateCommentSchema = z.object({ text: createTextSchema(LIMITS.commentLength) });
export type UpdateCommentInput = z.infer<typeof updateCommentSchema>;

export const createCommentSchema = updateCommentSchema.extend(commentParentSchema.shape);
export type CreateCommentInput = z.infer<typeof createCommentSchema>;

export const commentQuerySchema = anchoredPageQuerySchema.extend(commentParentSchema.shape);
export type CommentQuery = z.infer<typeof commentQuerySchema>;
