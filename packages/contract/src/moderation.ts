import { z } from 'zod';
import { authorSchema } from './author';
import { LIMITS } from './limits';
import { pageQuerySchema } from './pagination';
import { photoSchema } from './photo';
import { createOptionalTextSchema, dateTimeSchema, idSchema } from './primitives';
import { videoSchema } from './video';

const REPORT_TARGET_TYPES = [
  'answer',
  'garden',
  'post',
  'comment',
  'topic',
  'reply',
  'listing',
  'message',
  'profile',
] as const;
export const reportTargetTypeSchema = z.enum(REPORT_TARGET_TYPES);
export type ReportTargetType = z.infer<typeof reportTargetTypeSchema>;

export const REPORT_REASONS = ['spam', 'abuse', 'inappropriate', 'dangerous', 'other'] as const;
export const reportReasonSchema = z.enum(REPORT_REASONS);
export type ReportReason = z.infer<typeof reportReasonSchema>;

const reportStateSchema = z.enum(['open', 'actioned', 'dismissed']);
export type ReportState = z.infer<typeof reportStateSchema>;

const reportTargetSchema = z.object({
  targetType: reportTargetTypeSchema,
  targetId: idSchema,
});
export type ReportTarget = z.infer<typeof reportTargetSchema>;

export const createReportSchema = reportTargetSchema.extend({
  /** A display name is reported through anything that its user wrote. */
  targetType: reportTargetTypeSchema.exclude(['profile']),
  reason: reportReasonSchema,
  note: createOptionalTextSchema(LIMITS.reportNoteLength).optional(),
});
export type CreateReportInput = z.infer<typeof createReportSchema>;

/** Unless `state` is `open`, a moderator has already decided this user's report of this content. */
export const reportReceiptSchema = z.object({ state: reportStateSchema });
export type ReportReceipt = z.infer<typeof reportReceiptSchema>;

export const moderationQuerySchema = pageQuerySchema.extend({
  state: reportStateSchema.default('open'),
});
export type ModerationQuery = z.infer<typeof moderationQuerySchema>;

/** One reported record with its reports. Reporters stay anonymous. */
export const moderationItemSchema = reportTargetSchema.extend({
  author: authorSchema,
  title: z.string().nullable(),
  text: z.string(),
  photos: z.array(photoSchema),
  video: videoSchema.nullable(),
  /** Where it was written: the garden's name or the topic's title. */
  contextTitle: z.string().nullable(),
  /** What it answers: the post's text or the topic's body. */
  contextText: z.string().nullable(),
  hidden: z.boolean(),
  /** Set while the record waits because of its text, and not because of reports. */
  holdReason: reportReasonSchema.nullable(),
  /** The record is gone, and the content is shown as it was reported. */
  isDeleted: z.boolean(),
  reports: z.array(
    z.object({
      id: idSchema,
      reason: reportReasonSchema,
      note: z.string(),
      /** Title and text at the time of the report, if they were edited since. */
      originalText: z.string().nullable(),
      createdAt: dateTimeSchema,
    }),
  ),
});
export type ModerationItem = z.infer<typeof moderationItemSchema>;

export const moderationDecisionSchema = z.discriminatedUnion('action', [
  reportTargetSchema.extend({ action: z.literal('hide'), reason: reportReasonSchema }),
  /** Also dismisses the reports on a record that is still visible. */
  reportTargetSchema.extend({ action: z.literal('restore') }),
]);
export type ModerationDecision = z.infer<typeof moderationDecisionSchema>;

export const moderationActionSchema = reportTargetSchema.extend({
  id: idSchema,
  action: z.enum(['hold', 'autoHide', 'hide', 'restore', 'suspend', 'reinstate']),
  /** No later action concerns the same target. */
  isLatest: z.boolean(),
  reason: reportReasonSchema.nullable(),
  excerpt: z.string(),
  author: authorSchema,
  /** Null for `hold`, `autoHide` and a deleted account. */
  moderator: authorSchema.nullable(),
  createdAt: dateTimeSchema,
});
export type ModerationAction = z.infer<typeof moderationActionSchema>;

/** The suspended user reads both fields. */
export const suspensionSchema = z.object({
  reason: reportReasonSchema,
  note: createOptionalTextSchema(LIMITS.reportNoteLength),
});
export type Suspension = z.infer<typeof suspensionSchema>;

export const suspendedUserSchema = authorSchema.extend(suspensionSchema.shape);
export type SuspendedUser = z.infer<typeof suspendedUserSchema>;
