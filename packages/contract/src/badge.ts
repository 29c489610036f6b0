import { z } from 'zod';
import { dateTimeSchema } from './primitives';

/** A badge is earned when its metric reaches `target`, and is never taken back. */
export const BADGE_RULES = {
  firstPlant: { metric: 'plantCount', target: 1 },
  tenPlants: { metric: 'plantCount', target: 10 },
  fiftyPlants: { metric: 'plantCount', target: 50 },
  tenSpecies: { metric: 'speciesCount', target: 10 },
  firstTask: { metric: 'taskCount', target: 1 },
  hundredTasks: { metric: 'taskCount', target: 100 },
  firstHarvest: { metric: 'harvestCount', target: 1 },
  firstPrune: { metric: 'pruneCount', target: 1 },
  weekStreak: { metric: 'bestStreakDays', target: 7 },
  monthStreak: { metric: 'bestStreakDays', target: 30 },
  firstRecovery: { metric: 'recoveryCount', target: 1 },
  firstPost: { metric: 'postCount', target: 1 },
  tenBlooms: { metric: 'bloomCount', target: 10 },
  firstFollower: { metric: 'followerCount', target: 1 },
  forumHelper: { metric: 'answeredTopicCount', target: 5 },
  cuttingShared: { metric: 'sharedCuttingCount', target: 1 },
} as const;

export type BadgeCode = keyof typeof BADGE_RULES;
export type BadgeMetric = (typeof BADGE_RULES)[BadgeCode]['metric'];

export const BADGE_CODES = Object.keys(BADGE_RULES) as BadgeCode[];
export const badgeCodeSchema = z.enum(BADGE_CODES);

export const badgeSchema = z.object({ code: badgeCodeSchema, earnedAt: dateTimeSchema });
export type Badge = z.infer<typeof badgeSchema>;

export const badgeProgressSchema = z.object({
  code: badgeCodeSchema,
  earnedAt: dateTimeSchema.nullable(),
  /** From 0 to `target`. */
  value: z.int(),
  target: z.int(),
});
export type BadgeProgress = z.infer<typeof badgeProgressSchema>;
