import { z } from 'zod';
import { authorSchema } from './author';
import { reportReasonSchema, reportTargetTypeSchema } from './moderation';
import { createPageSchema } from './pagination';
import { dateTimeSchema, idSchema } from './primitives';

/** Each comment names the record that the kind's `subjectId` identifies. */
const ACTIVITY_KINDS = [
  'follow', // garden
  'followRequest', // garden
  'followApproved', // garden
  'gardenComment', // garden
  'postComment', // post
  'reply', // topic
  'message', // thread
  'contentHidden', // record of `details.targetType`
  'contentRestored', // record of `details.targetType`
] as const;
export type ActivityKind = (typeof ACTIVITY_KINDS)[number];

const activitySchema = z.object({
  id: idSchema,
  kind: z.enum(ACTIVITY_KINDS),
  /** Null for a moderation notice. */
  actor: authorSchema.nullable(),
  subjectId: idSchema,
  /** The start of the comment, reply or moderated text; otherwise empty. */
  excerpt: z.string(),
  details: z.object({ targetType: reportTargetTypeSchema, reason: reportReasonSchema }).partial(),
  isRead: z.boolean(),
  createdAt: dateTimeSchema,
});
export type Activity = z.infer<typeof activitySchema>;

export const unreadCountSchema = z.object({ unreadCount: z.int() });
export type UnreadCount = z.infer<typeof unreadCountSchema>;

export const activityPageSchema = createPageSchema(activitySchema).extend(unreadCountSchema.shape);
export type ActivityPage = z.infer<typeof activityPageSchema>;

/** `until` is the `createdAt` of the newest item shown, so a later arrival stays unread. */
export const markActivityReadSchema = z.object({ until: dateTimeSchema });
export type MarkActivityReadInput = z.infer<typeof markActivityReadSchema>;
