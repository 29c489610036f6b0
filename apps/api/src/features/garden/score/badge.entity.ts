import type { BadgeCode } from '@plotling/contract';
import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { TimestampColumn } from '../../../database/columns';

@Entity('badges')
export class BadgeEntity {
  @PrimaryColumn('uuid')
  @ForeignKey('users', { onDelete: 'CASCADE' })
  userId!: string;

  @PrimaryColumn('text')
  code!: BadgeCode;

  @TimestampColumn()
  earnedAt!: Date;

  /** Whether the app has announced the badge to its owner. */
  @Column('boolean', { default: false })
  isSeen!: boolean;
}
