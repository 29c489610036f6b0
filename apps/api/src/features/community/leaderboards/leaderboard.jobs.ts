import { LessThan } from 'typeorm';
import { compactCounters } from '../../../database/delta-counters';
import type { JobDefinition } from '../../../jobs/job';
import { WeeklyScoreEntity } from '../../garden/score/score.entities';
import type { WeeklyScoreCountEntity } from './leaderboard.entities';
import { getEarliestCurrentWeek } from '../../garden/score/weekly-score.service';

/** Keeps leaderboard reads cheap. Their results are the same whether or not it has run. */
export const compactLeaderboardsJob: JobDefinition = {
  name: 'compact-leaderboards',
  cron: '* * * * *',
  async run({ database, clock }) {
    await database.delete(WeeklyScoreEntity, {
      weekStartsOn: LessThan(getEarliestCurrentWeek(clock.now())),
    });
    await compactCounters<WeeklyScoreCountEntity>(database, {
      table: 'weekly_score_counts',
      keyColumns: ['weekStartsOn', 'regionCode', 'points'],
      countColumn: 'userCount',
    });
  },
};
