import { z } from 'zod';
import { authorSchema } from './author';
import { pageQuerySchema } from './pagination';
import { dateTimeSchema } from './primitives';

export const followStateSchema = z.enum(['none', 'requested', 'following']);
export type FollowState = z.infer<typeof followStateSchema>;

export const followerSchema = authorSchema.extend({ createdAt: dateTimeSchema });
export type Follower = z.infer<typeof followerSchema>;

export const followerQuerySchema = pageQuerySchema.extend({
  state: followStateSchema.exclude(['none']).default('following'),
});
export type FollowerQuery = z.infer<typeof followerQuerySchema>;
