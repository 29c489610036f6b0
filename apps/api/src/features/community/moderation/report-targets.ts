import type { ContentChange, CreateReportInput } from '@plotling/contract';
import type { AppContext } from '../../../context';
import type { RecordType } from '../../access/access-policies';
import { propagateCommentChange } from '../comments/comment.service';
import { propagateReplyChange } from '../forum/reply.service';
import { TOPIC_PHOTO_IDS } from '../forum/topic.queries';
import { publishTopicChange } from '../forum/topic.service';
import type { GardenEntity } from '../../garden/gardens/garden.entity';
import { propagateGardenChange, publishAccessChange } from '../garden-pages/garden.events';
import { publishListingChange } from '../listings/listing.service';
import { propagateMessageChange } from '../listings/message.service';
import { propagatePostChange } from '../posts/post.events';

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
    /** The arguments of `json_build_object` for an activity's `parent`. */
    parent?: string;
  };
  /** For a record that belongs to a user who did not write it. */
  isReportableByAuthor?: boolean;
  /** Receives the table's whole row after it was hidden or restored. */
  propagateChange?(context: AppContext, row: { id: string }, change: ContentChange): Promise<void>;
}

export const REPORT_TARGETS: Record<CreateReportInput['targetType'], TargetDefinition> = {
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
    async propagateChange(context, garden: GardenEntity) {
      await propagateGardenChange(context, garden);
      await publishAccessChange(context, garden.ownerId);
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
    propagateChange: propagatePostChange,
  },
  comment: {
    recordType: 'comment',
    columns: {
      authorId: 'comments."authorId"',
      text: 'comments.text',
      contextTitle: 'gardens.name',
      contextText: 'posts.text',
      parent: `'type', CASE WHEN posts.id IS NULL THEN 'garden' ELSE 'post' END,
        'id', coalesce(posts.id, gardens.id)`,
    },
    propagateChange: propagateCommentChange,
  },
  topic: {
    recordType: 'topic',
    columns: {
      authorId: 'forum_topics."authorId"',
      title: 'forum_topics.title',
      text: 'forum_topics.body',
      photoIds: TOPIC_PHOTO_IDS,
    },
    propagateChange: publishTopicChange,
  },
  reply: {
    recordType: 'reply',
    columns: {
      authorId: 'forum_replies."authorId"',
      text: 'forum_replies.body',
      contextTitle: 'forum_topics.title',
      contextText: 'forum_topics.body',
      parent: `'type', 'topic', 'id', forum_topics.id`,
    },
    propagateChange: propagateReplyChange,
  },
  listing: {
    recordType: 'listing',
    columns: {
      authorId: 'listings."ownerId"',
      title: 'listings.title',
      text: 'listings.body',
      photoIds: 'ARRAY[listings."photoId"]',
    },
    propagateChange: publishListingChange,
  },
  message: {
    recordType: 'message',
    columns: {
      authorId: 'thread_messages."authorId"',
      text: 'thread_messages.text',
      contextTitle: 'listings.title',
      parent: `'type', 'thread', 'id', threads.id`,
    },
    propagateChange: propagateMessageChange,
  },
};
