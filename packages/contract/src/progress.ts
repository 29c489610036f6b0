import { z } from 'zod';
import { badgeProgressSchema } from './badge';
import { createPageSchema } from './pagination';
import { dateSchema, idSchema } from './primitives';
import { SCORED_ACTIONS } from './score';

export const STREAK_CALENDAR_MONTHS = 12;

const scoreBreakdownSchema = z.object({
  /** After the daily cap. */
  points: z.int(),
  /** Points that exceeded the daily cap and do not count. */
  cappedPoints: z.int(),
  /** Before the daily cap. */
  actions: z.array(z.object({ action: z.enum(SCORED_ACTIONS), count: z.int(), points: z.int() })),
});
export type ScoreBreakdown = z.infer<typeof scoreBreakdownSchema>;

/** All dates are in the user's time zone. */
export const progressSchema = z.object({
  today: dateSchema,
  breakdowns: z.object({ today: scoreBreakdownSchema, total: scoreBreakdownSchema }),
  streakDays: z.int(),
  bestStreakDays: z.int(),
  /** The days of the last `STREAK_CALENDAR_MONTHS` months that count towards a streak. */
  activeDates: z.array(dateSchema),
  badges: z.array(badgeProgressSchema),
});
export type Progress = z.infer<typeof progressSchema>;

export const LEADERBOARD_SCOPES = ['friends', 'region', 'world'] as const;
export type LeaderboardScope = (typeof LEADERBOARD_SCOPES)[number];
export const leaderboardParamsSchema = z.object({ scope: z.enum(LEADERBOARD_SCOPES) });

export const LEADERBOARD_SIZE = 20;

const leaderboardEntrySchema = z.object({
  /** Equal points share a rank. */
  rank: z.int(),
  points: z.int(),
  userId: idSchema,
  displayName: z.string(),
  gardenId: idSchema,
  gardenName: z.string(),
});
export type LeaderboardEntry = z.infer<typeof leaderboardEntrySchema>;

export const leaderboardSchema = createPageSchema(leaderboardEntrySchema).extend({
  /** The Monday of the user's current week. */
  weekStartsOn: dateSchema,
  regionName: z.string(),
  /** Present even when it is not among `items`. */
  ownEntry: leaderboardEntrySchema,
  /** False when the garden's visibility keeps it off this leaderboard. */
  isOwnEntryShared: z.boolean(),
});
export type Leaderboard = z.infer<typeof leaderboardSchema>;
