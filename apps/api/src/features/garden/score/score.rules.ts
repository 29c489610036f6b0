import { addDays, DAILY_POINT_CAP, type ScoredAction } from '@plotling/contract';

const STREAK_ACTIONS: ScoredAction[] = ['task', 'post'];

export interface DayScore {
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
  const start = {
    score: sumPoints(days),
    lastActiveDate: null,
    lastStreakDays: 0,
    bestStreakDays: 0,
  };
  return activeDates.toSorted().reduce<ScoreTotal>(appendActiveDate, start);
}

/**
 * The total after `previous` became `day`. Null if an active day was removed or inserted before
 * the last one, since the streaks then follow only from all days.
 */
export function applyDayChange(
  total: ScoreTotal,
  previous: DayScore,
  day: DayScore & { date: string },
): ScoreTotal | null {
  const score = total.score + day.points - previous.points;
  if (day.isActive === previous.isActive) return { ...total, score };
  if (!day.isActive || day.date < (total.lastActiveDate ?? day.date)) return null;
  return appendActiveDate({ ...total, score }, day.date);
}

function appendActiveDate(total: ScoreTotal, date: string): ScoreTotal {
  const lastStreakDays = total.lastActiveDate === addDays(date, -1) ? total.lastStreakDays + 1 : 1;
  const bestStreakDays = Math.max(total.bestStreakDays, lastStreakDays);
  return { score: total.score, lastActiveDate: date, lastStreakDays, bestStreakDays };
}

/** A streak lasts until a whole day has passed without activity. */
export function getCurrentStreak(total: ScoreTotal, today: string): number {
  const isUnbroken = total.lastActiveDate !== null && total.lastActiveDate >= addDays(today, -1);
  return isUnbroken ? total.lastStreakDays : 0;
}

export function sumPoints(entries: { points: number }[]): number {
  return entries.reduce((sum, entry) => sum + entry.points, 0);
}
