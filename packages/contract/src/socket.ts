import { z } from 'zod';
import type { BadgeCode } from './badge';
import { idSchema } from './primitives';
import type { Reel } from './reel';

export const SOCKET_PATH = '/ws';

/** After `unauthorized` the app signs out; after any other code it reconnects. */
export const SOCKET_CLOSE_CODES = {
  tryAgainLater: 1013,
  invalidMessage: 4400,
  unauthorized: 4401,
  authenticationTimeout: 4408,
  tooManyChannels: 4429,
} as const;

/** What a screen is showing. Events for the user personally need no subscription. */
const channelSchema = z.union([
  z.enum(['feed', 'forum', 'map', 'nearby']),
  z.templateLiteral([z.enum(['garden', 'post', 'topic', 'listing', 'thread']), ':', idSchema]),
]);
export type Channel = z.infer<typeof channelSchema>;

/** The first message is `authenticate`; the others may follow without waiting for `ready`. */
export const clientMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('authenticate'), token: z.string() }),
  z.object({ type: z.enum(['subscribe', 'unsubscribe']), channel: channelSchema }),
]);
export type ClientMessage = z.infer<typeof clientMessageSchema>;

/** `removed` is deleted or hidden. */
export type ContentChange = 'created' | 'updated' | 'removed';

/** Events carry no content; the app fetches what changed over REST. */
export type SocketEvent =
  /** The user may have gained or lost access to anything that is on screen. */
  | { type: 'accessChanged' }
  | { type: 'activityChanged' }
  | { type: 'badgeEarned'; code: BadgeCode }
  | { type: 'holidayRoundChanged' }
  | { type: 'mapChanged' }
  | { type: 'moderationChanged' }
  | { type: 'listingChanged'; listingId: string }
  | { type: 'threadChanged'; threadId: string }
  | { type: 'reelChanged'; reelId: string; state: Reel['state']; percent: number }
  | { type: 'gardenChanged'; gardenId: string }
  /** The score, streak or plant count of a garden that is not private. */
  | { type: 'achievementsChanged'; gardenId: string }
  | { type: 'postChanged'; change: ContentChange; postId: string; gardenId: string }
  | {
      type: 'commentChanged';
      change: ContentChange;
      commentId: string;
      gardenId: string;
      postId: string | null;
    }
  | { type: 'topicChanged'; change: ContentChange; topicId: string }
  | { type: 'replyChanged'; change: ContentChange; replyId: string; topicId: string };

export type ServerMessage =
  | SocketEvent
  | { type: 'ready' }
  | { type: 'subscribed'; channel: Channel }
  /** Events may have been lost, so the app refetches what it shows. */
  | { type: 'resync' };
