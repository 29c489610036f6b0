import type { Home } from '@plotling/contract';
import type { Actor, AppContext } from '../../../context';
import { queryPreparedRows } from '../../../database/prepared-query';
import { getLocalDate } from '../../../lib/local-time';
import { selectUnreadCount } from '../../community/activity/activity.service';
import { getWeek, isWeekend } from '../../studio/reels/reel.rules';
import { selectRecapOffer } from '../../studio/reels/garden-photo.queries';
import { toScoreSummary, type ScoreSummary } from '../../garden/score/score.service';
import { selectScore, type SelectedScore } from '../../garden/score/score.queries';

type HomeCounters = Pick<Home, 'unreadActivityCount' | 'recapOffer'>;

// One statement, since each of these costs less than its round trip.
const SELECT_COUNTERS = `
  SELECT ${selectScore('$1', '$2')} AS score, ${selectUnreadCount('$1')} AS "unreadActivityCount",
    ${selectRecapOffer('$1', '$3', '$4')} AS "recapOffer"`;

export async function getHomeCounters(
  { database, clock }: AppContext,
  { userId, timeZone }: Actor,
): Promise<HomeCounters & ScoreSummary> {
  const now = clock.now();
  const today = getLocalDate(now, timeZone);
  const recapWeek = isWeekend(today) ? getWeek(now, timeZone) : null;
  const [row] = await queryPreparedRows<HomeCounters & { score: SelectedScore | null }>(
    database,
    SELECT_COUNTERS,
    [userId, today, recapWeek?.startsAt, recapWeek?.endsAt],
  );
  if (!row) throw new Error('SELECT_COUNTERS returned no row');

  const { unreadActivityCount, recapOffer, score } = row;
  return { unreadActivityCount, recapOffer, ...toScoreSummary(score, today) };
}
