import type { Task } from '@plotling/contract';
import { Check, Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { TimestampColumn } from '../../../database/columns';
import type { RepeatSchedule } from './repeat.rules';

@Entity('tasks')
@Index(['gardenId', 'closedOn', 'dueOn'])
@Index(['plantId', 'type', 'state', 'closedOn'])
@Index(['gardenId', 'windowEndsOn'], { where: `state = 'done' AND "windowEndsOn" IS NOT NULL` })
@Index(['plantId', 'windowEndsOn'], { where: `state = 'done' AND "windowEndsOn" IS NOT NULL` })
@Index('open_tasks_by_plant', ['plantId', 'gardenId'], { where: '"closedOn" IS NULL' })
@Index(['closedOn'], { where: `state = 'cancelled'` })
@Index('one_open_watering_per_plant', ['plantId'], {
  unique: true,
  where: `type = 'water' AND "closedOn" IS NULL`,
})
@Index('one_open_task_per_plan_key', ['gardenId', 'planKey'], {
  unique: true,
  where: '"closedOn" IS NULL',
})
@Check(`(state = 'done') = ("completedAt" IS NOT NULL)`)
export class TaskEntity {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid')
  @ForeignKey('gardens', { onDelete: 'CASCADE' })
  gardenId!: string;

  @Column('uuid', { nullable: true })
  @ForeignKey('plants', { onDelete: 'CASCADE' })
  plantId!: string | null;

  /** Set for tasks whose origin is `diagnosis`. */
  @Column('uuid', { nullable: true })
  @ForeignKey('diagnoses', { onDelete: 'CASCADE' })
  @Index({ where: '"diagnosisId" IS NOT NULL' })
  diagnosisId!: string | null;

  /** The problem that the task treats or checks, or that a watering waits for. */
  @Column('text', { nullable: true })
  problemCode!: string | null;

  /** Identifies a task across planner runs; null for tasks that the planner does not manage. */
  @Column('text', { nullable: true })
  planKey!: string | null;

  @Column('text')
  type!: Task['type'];

  @Column('text')
  origin!: Task['origin'];

  @Column('text', { nullable: true })
  title!: string | null;

  /** The zone of a custom task that has no plant. */
  @Column('text', { nullable: true })
  ownZone!: string | null;

  @Column('jsonb', { nullable: true })
  repeat!: RepeatSchedule | null;

  /** Shared by the occurrences of a custom task that repeats, of which one is open. */
  @Column('uuid', { nullable: true })
  seriesId!: string | null;

  @Column('date')
  dueOn!: string;

  /**
   * A `cancelled` task is no longer needed and is never listed. Its row stays for a while,
   * because a phone may have completed it offline.
   */
  @Column('text', { default: 'pending' })
  state!: Task['state'] | 'cancelled';

  /** The garden's date on which it was done or cancelled, or its skip became final. */
  @Column('date', { nullable: true })
  closedOn!: string | null;

  @Column('date', { nullable: true })
  snoozedUntil!: string | null;

  /** The due date before the first snooze. */
  @Column('date', { nullable: true })
  snoozedFrom!: string | null;

  @Column('text', { nullable: true })
  skipReason!: Task['skipReason'];

  @Column('text', { nullable: true })
  weatherTag!: Task['weatherTag'];

  @Column('double precision', { nullable: true })
  forecastValue!: number | null;

  @Column('jsonb', { nullable: true })
  missedRain!: Task['missedRain'];

  @Column('text', { nullable: true })
  wateringReason!: Task['wateringReason'];

  @Column('jsonb', { nullable: true })
  wateringCycle!: Task['wateringCycle'];

  @Column('date', { nullable: true })
  moistUntil!: string | null;

  /** Set with `moistUntil`: the due date without the soil estimate, for counting saved waterings. */
  @Column('date', { nullable: true })
  intervalDueOn!: string | null;

  /** Set with `moistUntil`: the plant's interval at that time. */
  @Column('smallint', { nullable: true })
  intervalDays!: number | null;

  @Column('date', { nullable: true })
  windowEndsOn!: string | null;

  @Column('uuid', { array: true, nullable: true })
  frostPlantIds!: string[] | null;

  @TimestampColumn({ nullable: true })
  remindAt!: Date | null;

  @TimestampColumn({ nullable: true })
  completedAt!: Date | null;
}
