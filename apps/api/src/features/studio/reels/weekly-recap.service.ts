import type { ScoredAction } from '@plotling/contract';
import { Between } from 'typeorm';
import type { AppContext } from '../../../context';
import { ScoreAwardEntity, ScoreDayEntity } from '../../garden/score/score.entities';
import type { Week } from './reel.rules';
import { countGardenPhotos } from './studio-photo.service';

export interface WeekFigure {
  name: ScoredAction | 'photo' | 'point';
  count: number;
}

/** Figures of zero are left out. */
export async function listWeekFigures(
  context: AppContext,
  userId: string,
  week: Week,
): Promise<WeekFigure[]> {
  const { database } = context;
  const where = { userId, date: Between(week.firstDate, week.lastDate) };
  const actionFigures = await database
    .createQueryBuilder(ScoreAwardEntity, 'award')
    .select('award.action', 'name')
    .addSelect('count(*)::int', 'count')
    .where(where)
    .groupBy('award.action')
    .orderBy({ count: 'DESC', name: 'ASC' })
    .getRawMany<WeekFigure>();
  const figures: WeekFigure[] = [
    ...actionFigures,
    { name: 'photo', count: await countGardenPhotos(context, userId, week) },
    { name: 'point', count: (await database.sum(ScoreDayEntity, 'points', where)) ?? 0 },
  ];
  return figures.filter(({ count }) => count > 0);
}
