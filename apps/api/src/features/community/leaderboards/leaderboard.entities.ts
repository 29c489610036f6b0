import { Column, Entity, Index } from 'typeorm';
import { DeltaCounterColumns } from '../../../database/delta-counters';

export const WORLD_REGION_CODE = 'world';

/** Histograms of `weekly_scores`, appended by a trigger. A rank is a sum over one of them. */
@Entity('weekly_score_counts')
@Index(['weekStartsOn', 'regionCode', 'points'])
export class WeeklyScoreCountEntity extends DeltaCounterColumns {
  @Column('date')
  weekStartsOn!: string;

  /** Each score counts in its garden's region and in `WORLD_REGION_CODE`. */
  @Column('text')
  regionCode!: string;

  @Column('integer')
  points!: number;

  @Column('integer')
  userCount!: number;
}
