import { DAILY_POINT_CAP, type ScoredAction } from '@plotling/contract';
import { Check, Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';

/** The ledger. Its primary key allows one award per task, plant, diagnosis or post. */
@Entity('score_awards')
@Index(['userId', 'date'])
export class ScoreAwardEntity {
  @PrimaryColumn('uuid')
  subjectId!: string;

  @Column('text')
  action!: ScoredAction;

  @Column('uuid')
  @ForeignKey('users', { onDelete: 'CASCADE' })
  userId!: string;

  /** In the user's time zone. */
  @Column('date')
  date!: string;

  /** Before the daily cap. */
  @Column('smallint')
  points!: number;
}

/** One day of the ledger, recomputed whenever an award of that day changes. */
@Entity('score_days')
@Check(`points BETWEEN 0 AND ${DAILY_POINT_CAP}`)
export class ScoreDayEntity {
  @PrimaryColumn('uuid')
  @ForeignKey('users', { onDelete: 'CASCADE' })
  userId!: string;

  @PrimaryColumn('date')
  date!: string;

  @Column('smallint')
  points!: number;

  /** Whether the day counts towards the streak. */
  @Column('boolean')
  isActive!: boolean;
}

/** All of a user's days, recomputed with each of them. */
@Entity('score_totals')
export class ScoreTotalEntity {
  @PrimaryColumn('uuid')
  @ForeignKey('users', { onDelete: 'CASCADE' })
  userId!: string;

  @Column('integer')
  score!: number;

  @Column('date', { nullable: true })
  lastActiveDate!: string | null;

  /** Length of the streak that ends on `lastActiveDate`. */
  @Column('integer')
  lastStreakDays!: number;

  @Column('integer', { default: 0 })
  bestStreakDays!: number;
}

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
