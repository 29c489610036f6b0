import type { Language, User } from '@plotling/contract';
import { Column, Entity, Index, PrimaryColumn } from 'typeorm';
import { TimestampColumn } from '../../../database/columns';

@Entity('users')
@Index(['role'], { where: `role = 'moderator'` })
@Index(['createdAt', 'id'], { where: 'suspension IS NOT NULL' })
export class UserEntity {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('text', { unique: true })
  email!: string;

  @Column('text', { default: '' })
  displayName!: string;

  /** The chosen name while it is held or hidden. `displayName` is then a mask. */
  @Column('text', { nullable: true })
  hiddenDisplayName!: string | null;

  @Column('jsonb', { nullable: true })
  suspension!: User['suspension'];

  @Column('text', { default: 'member' })
  role!: User['role'];

  @Column('text')
  language!: Language;

  @Column('text', { default: 'UTC' })
  timeZone!: string;

  @Column('text', { default: 'celsius' })
  temperatureUnit!: User['temperatureUnit'];

  @Column('text', { default: 'metric' })
  measurementSystem!: User['measurementSystem'];

  @Column('boolean', { default: true })
  remindersEnabled!: boolean;

  @Column('smallint', { default: 8 })
  reminderHour!: number;

  @Column('boolean', { default: false })
  hasAcceptedRules!: boolean;

  @Column('boolean', { default: false })
  allowsPhotoTraining!: boolean;

  @TimestampColumn()
  createdAt!: Date;

  /** Set between the deletion request and `purgeAccountJob`. */
  @TimestampColumn({ nullable: true })
  deletedAt!: Date | null;
}
