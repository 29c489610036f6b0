import type { ContentChange, ReportTargetType } from '@plotling/contract';
import type { AppContext } from '../../../context';
import type { RecordType } from '../../access/access-policies';
import { publishCommentChange } from '../comments/comment.service';
import { publishReplyChange } from '../forum/reply.service';
import { publishTopicChange } from '../forum/topic.service';
import type { GardenEntity } from '../../garden/gardens/garden.entity';
import { propagateGardenChange, publishVisibilityChange } from '../garden-pages/garden.events';
import { publishListingChange } from '../listings/listing.service';
import { publishMessageChange } from '../listings/message.service';
import { propagatePostChange } from '../posts/post.service';

interface TargetDefinition {
  /** The access policy that a reporter must pass. Its table has the columns `id` and `hidden`. */
  recordType: RecordType;
  /** SQL expressions over the policy's table and joins. */
  columns: {
    authorId: string;
    text: string;
    title?: string;
    photoIds?: string;
    videoId?: string;
    contextTitle?: string;
    contextText?: string;
  };
  /** For a record that belongs to a user who did not write it. */
  isReportableByAuthor?: boolean;
  /** Receives the table's whole row after it was hidden or restored. */
  publishChange?(context: AppContext, row: { id: string }, change: ContentChange): Promise<void>;
}

export const REPORT_TARGETS: Record<ReportTargetType, TargetDefinition> = {
  answer: {
    recordType: 'answer',
    columns: { authorId: 'chat_messages."userId"', text: 'chat_messages.text' },
    isReportableByAuthor: true,
  },
  garden: {
    recordType: 'gardenName',
    columns: {
      authorId: 'gardens."ownerId"',
      title: 'gardens.name',
      text: 'gardens.description',
      photoIds: 'ARRAY[gardens."coverPhotoId"]',
    },
    async publishChange(context, garden: GardenEntity) {
      await propagateGardenChange(context, garden);
      await publishVisibilityChange(context, garden);
    },
  },
  post: {
    recordType: 'post',
    columns: {
      authorId: 'gardens."ownerId"',
      text: 'posts.text',
      photoIds:
        'ARRAY(SELECT "photoId" FROM post_photos WHERE "postId" = posts.id ORDER BY position)',
      videoId: 'posts."videoId"',
      contextTitle: 'gardens.name',
    },
    publishChange: propagatePostChange,
  },
  comment: {
    recordType: 'comment',
    columns: {
      authorId: 'comments."authorId"',
      text: 'comments.text',
      contextTitle: 'gardens.name',
      contextText: 'posts.text',
    },
    publishChange: publishCommentChange,
  },
  topic: {
    recordType: 'topic',
    columns: {
      authorId: 'forum_topics."authorId"',
      title: 'forum_topics.title',
      text: 'forum_topics.body',
      photoIds: 'ARRAY[forum_topics."photoId"]',
    },
    publishChange: publishTopicChange,
  },
  reply: {
    recordType: 'reply',
    columns: {
      authorId: 'forum_replies."authorId"',
      text: 'forum_replies.body',
      contextTitle: 'forum_topics.title',
      contextText: 'forum_topics.body',
    },
    publishChange: publishReplyChange,
  },
  listing: {
    recordType: 'listing',
    columns: {
      authorId: 'listings."ownerId"',
      title: 'listings.title',
      text: 'listings.body',
      photoIds: 'ARRAY[listings."photoId"]',
    },
    publishChange: publishListingChange,
  },
  message: {
    recordType: 'message',
    columns: {
      authorId: 'thread_messages."authorId"',
      text: 'thread_messages.text',
      contextTitle: 'listings.title',
    },
    publishChange: publishMessageChange,
  },
};
