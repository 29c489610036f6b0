import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { DeltaCounterColumns } from '../../database/delta-counters';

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

/** A histogram of `weekly_scores`, appended by a trigger. A world rank is a sum over it. */
@Entity('weekly_score_counts')
@Index(['weekStartsOn', 'points'])
export class WeeklyScoreCountEntity extends DeltaCounterColumns {
  @Column('date')
  weekStartsOn!: string;

  @Column('integer')
  points!: number;

  @Column('integer')
  userCount!: number;
}
