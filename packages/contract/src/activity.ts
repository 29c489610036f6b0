import { z } from 'zod';
import { authorSchema } from './author';
import { listingEventSchema } from './listing';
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
  'rating', // garden
  'message', // thread
  'listingEvent', // thread, or the listing once it is deleted
  'reviewRequested', // the moderator
  'suspended', // the user
  'reinstated', // the user
  'contentHeld', // record of `details.targetType`
  'contentHidden', // record of `details.targetType`
  'contentRestored', // record of `details.targetType`
] as const;
export type ActivityKind = (typeof ACTIVITY_KINDS)[number];

const activitySchema = z.object({
  id: idSchema,
  kind: z.enum(ACTIVITY_KINDS),
  /** Null for a moderation notice and for a rating. */
  actor: authorSchema.nullable(),
  subjectId: idSchema,
  /** The comment, reply or message that `excerpt` quotes. */
  sourceId: idSchema.nullable(),
  /** Null unless `kind` is `reply`. */
  topicTitle: z.string().nullable(),
  /** The start of the text, a listing's title or a moderator's note; otherwise empty. */
  excerpt: z.string(),
  details: z
    .object({
      targetType: reportTargetTypeSchema,
      reason: reportReasonSchema,
      /** The record whose screen shows a moderated comment, reply or message. */
      parent: z.object({ type: z.enum(['garden', 'post', 'topic', 'thread']), id: idSchema }),
      listingEvent: listingEventSchema,
      stars: z.int(),
    })
    .partial(),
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
