import { addDays, DAILY_POINT_CAP, type ScoredAction } from '@plotling/contract';

const STREAK_ACTIONS: ScoredAction[] = ['task', 'post'];

interface DayScore {
  points: number;
  isActive: boolean;
}

export interface ScoreTotal {
  score: number;
  lastActiveDate: string | null;
  lastStreakDays: number;
  bestStreakDays: number;
}

export function summarizeAwards(awards: { action: ScoredAction; points: number }[]): DayScore {
  return {
    points: Math.min(sumPoints(awards), DAILY_POINT_CAP),
    isActive: awards.some((award) => STREAK_ACTIONS.includes(award.action)),
  };
}

export function summarizeDays(days: (DayScore & { date: string })[]): ScoreTotal {
  const activeDates = days.filter((day) => day.isActive).map((day) => day.date);
  let lastActiveDate: string | null = null;
  let lastStreakDays = 0;
  let bestStreakDays = 0;
  for (const date of activeDates.toSorted()) {
    lastStreakDays = lastActiveDate === addDays(date, -1) ? lastStreakDays + 1 : 1;
    bestStreakDays = Math.max(bestStreakDays, lastStreakDays);
    lastActiveDate = date;
  }
  return { score: sumPoints(days), lastActiveDate, lastStreakDays, bestStreakDays };
}

/** A streak lasts until a whole day has passed without activity. */
export function getCurrentStreak(total: ScoreTotal, today: string): number {
  const isUnbroken = total.lastActiveDate !== null && total.lastActiveDate >= addDays(today, -1);
  return isUnbroken ? total.lastStreakDays : 0;
}

export function sumPoints(entries: { points: number }[]): number {
  return entries.reduce((sum, entry) => sum + entry.points, 0);
}
