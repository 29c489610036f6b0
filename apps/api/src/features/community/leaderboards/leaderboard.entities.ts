import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { DeltaCounterColumns } from '../../../database/delta-counters';

/** One week of a public garden's points. `syncWeeklyScores` writes it with each change. */
@Entity('weekly_scores')
@Index(['weekStartsOn', 'points', 'userId'])
@Index(['weekStartsOn', 'regionCode', 'points', 'userId'])
export class WeeklyScoreEntity {
  @PrimaryColumn('uuid')
  @ForeignKey('users', { onDelete: 'CASCADE' })
  userId!: string;

  /** A Monday in the user's time zone. */
  @PrimaryColumn('date')
  weekStartsOn!: string;

  @Column('text')
  regionCode!: string;

  @Column('integer')
  points!: number;
}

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
