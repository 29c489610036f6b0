import {
  canFindGarden,
  canSeeComment,
  canSeeContent,
  canSeeGarden,
  canSeeListing,
  canSeePost,
  canSeeThread,
} from './access.conditions';

interface AccessPolicy {
  table: string;
  /** Joins the records that contain this one. */
  joins: string;
  /** SQL conditions that must all hold. */
  getConditions(viewer: string): string[];
}

/** The complete rule for reading one record by its id. */
export const ACCESS_POLICIES = {
  answer: {
    table: 'chat_messages',
    joins: '',
    getConditions: (viewer) => [
      `chat_messages."userId" = ${viewer}`,
      `chat_messages.role = 'assistant'`,
    ],
  },
  gardenName: {
    table: 'gardens',
    joins: '',
    getConditions: (viewer) => [canFindGarden(viewer)],
  },
  garden: {
    table: 'gardens',
    joins: '',
    getConditions: (viewer) => [canSeeGarden(viewer)],
  },
  post: {
    table: 'posts',
    joins: 'JOIN gardens ON gardens.id = posts."gardenId"',
    getConditions: (viewer) => [canSeeGarden(viewer), canSeePost(viewer)],
  },
  comment: {
    table: 'comments',
    joins: `JOIN gardens ON gardens.id = comments."gardenId"
      LEFT JOIN posts ON posts.id = comments."postId"`,
    getConditions: (viewer) => [
      canSeeGarden(viewer),
      `(posts.id IS NULL OR ${canSeePost(viewer)})`,
      canSeeComment(viewer),
    ],
  },
  topic: {
    table: 'forum_topics',
    joins: '',
    getConditions: (viewer) => [canSeeContent(viewer, 'forum_topics')],
  },
  reply: {
    table: 'forum_replies',
    joins: 'JOIN forum_topics ON forum_topics.id = forum_replies."topicId"',
    getConditions: (viewer) => [
      canSeeContent(viewer, 'forum_topics'),
      canSeeContent(viewer, 'forum_replies'),
    ],
  },
  listing: {
    table: 'listings',
    joins: '',
    getConditions: (viewer) => [canSeeListing(viewer)],
  },
  thread: {
    table: 'threads',
    joins: 'JOIN listings ON listings.id = threads."listingId"',
    getConditions: (viewer) => [canSeeThread(viewer)],
  },
  message: {
    table: 'thread_messages',
    joins: `JOIN threads ON threads.id = thread_messages."threadId"
      JOIN listings ON listings.id = threads."listingId"`,
    getConditions: (viewer) => [canSeeThread(viewer), canSeeContent(viewer, 'thread_messages')],
  },
} satisfies Record<string, AccessPolicy>;

export type RecordType = keyof typeof ACCESS_POLICIES;
