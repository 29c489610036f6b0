import { Check, Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { TimestampColumn } from '../../../database/columns';

@Entity('holiday_links')
@Check('"startsOn" <= "endsOn"')
export class HolidayLinkEntity {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid', { unique: true })
  @ForeignKey('gardens', { onDelete: 'CASCADE' })
  gardenId!: string;

  @Column('text', { unique: true })
  tokenHash!: string;

  @Column('date')
  startsOn!: string;

  /** The link expires when this date ends in the garden's time zone. */
  @Column('date')
  endsOn!: string;
}

/** A task that was completed through a link. */
@Entity('holiday_completions')
export class HolidayCompletionEntity {
  @PrimaryColumn('uuid')
  @ForeignKey('tasks', { onDelete: 'CASCADE' })
  taskId!: string;

  @Column('uuid')
  @ForeignKey('holiday_links', { onDelete: 'CASCADE' })
  @Index()
  linkId!: string;

  /** Differs from the task's once the owner has undone this completion. */
  @TimestampColumn()
  completedAt!: Date;
}
