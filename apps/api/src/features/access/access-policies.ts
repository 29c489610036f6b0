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
  /** SQL expressions for the users on whose settings and standing the record's visibility depends. */
  ownerIds: string[];
  /** SQL conditions that must all hold. */
  getConditions(viewer: string): string[];
}

/** The complete rule for reading one record by its id. */
export const ACCESS_POLICIES = {
  answer: {
    table: 'chat_messages',
    ownerIds: ['chat_messages."userId"'],
    joins: '',
    getConditions: (viewer) => [
      `chat_messages."userId" = ${viewer}`,
      `chat_messages.role = 'assistant'`,
    ],
  },
  gardenName: {
    table: 'gardens',
    ownerIds: ['gardens."ownerId"'],
    joins: '',
    getConditions: (viewer) => [canFindGarden(viewer)],
  },
  garden: {
    table: 'gardens',
    ownerIds: ['gardens."ownerId"'],
    joins: '',
    getConditions: (viewer) => [canSeeGarden(viewer)],
  },
  post: {
    table: 'posts',
    ownerIds: ['gardens."ownerId"'],
    joins: 'JOIN gardens ON gardens.id = posts."gardenId"',
    getConditions: (viewer) => [canSeeGarden(viewer), canSeePost(viewer)],
  },
  comment: {
    table: 'comments',
    ownerIds: ['gardens."ownerId"', 'comments."authorId"'],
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
    ownerIds: ['forum_topics."authorId"'],
    joins: '',
    getConditions: (viewer) => [canSeeContent(viewer, 'forum_topics')],
  },
  reply: {
    table: 'forum_replies',
    ownerIds: ['forum_topics."authorId"', 'forum_replies."authorId"'],
    joins: 'JOIN forum_topics ON forum_topics.id = forum_replies."topicId"',
    getConditions: (viewer) => [
      canSeeContent(viewer, 'forum_topics'),
      canSeeContent(viewer, 'forum_replies'),
    ],
  },
  listing: {
    table: 'listings',
    ownerIds: ['listings."ownerId"'],
    joins: '',
    getConditions: (viewer) => [canSeeListing(viewer)],
  },
  thread: {
    table: 'threads',
    ownerIds: ['listings."ownerId"', 'threads."guestId"'],
    joins: 'JOIN listings ON listings.id = threads."listingId"',
    getConditions: (viewer) => [canSeeThread(viewer)],
  },
  message: {
    table: 'thread_messages',
    ownerIds: ['listings."ownerId"', 'threads."guestId"'],
    joins: `JOIN threads ON threads.id = thread_messages."threadId"
      JOIN listings ON listings.id = threads."listingId"`,
    getConditions: (viewer) => [canSeeThread(viewer), canSeeContent(viewer, 'thread_messages')],
  },
} satisfies Record<string, AccessPolicy>;

export type RecordType = keyof typeof ACCESS_POLICIES;
