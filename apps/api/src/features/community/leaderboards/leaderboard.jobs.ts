import { compactCounters } from '../../../database/delta-counters';
import type { JobDefinition } from '../../../jobs/job';
import type { WeeklyScoreCountEntity } from './leaderboard.entities';
import { getEarliestCurrentWeek } from '../../garden/score/weekly-score.service';

/** Keeps leaderboard reads cheap. Their results are the same whether or not it has run. */
export const compactLeaderboardsJob: JobDefinition = {
  name: 'compact-leaderboards',
  cron: '* * * * *',
  async run({ database, clock }) {
    await database.query('DELETE FROM weekly_scores WHERE "weekStartsOn" < $1', [
      getEarliestCurrentWeek(clock.now()),
    ]);
    await compactCounters<WeeklyScoreCountEntity>(database, {
      table: 'weekly_score_counts',
      keyColumns: ['weekStartsOn', 'regionCode', 'points'],
      countColumn: 'userCount',
    });
  },
};
