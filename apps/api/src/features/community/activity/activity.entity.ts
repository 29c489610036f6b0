import type { Activity, ActivityKind } from '@plotling/contract';
import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { TimestampColumn } from '../../../database/columns';

@Entity('activities')
@Index(['userId', 'createdAt', 'id'])
@Index(['userId'], { where: 'NOT "isRead"' })
export class ActivityEntity {
  @PrimaryColumn('uuid')
  id!: string;

  /** The recipient. */
  @Column('uuid')
  @ForeignKey('users', { onDelete: 'CASCADE' })
  userId!: string;

  @Column('text')
  kind!: ActivityKind;

  @Column('uuid', { nullable: true })
  @ForeignKey('users', { onDelete: 'CASCADE' })
  @Index()
  actorId!: string | null;

  /** The record that the app opens. */
  @Column('uuid')
  @Index()
  subjectId!: string;

  /** The record that `excerpt` quotes. Hiding it deletes the activity. */
  @Column('uuid', { nullable: true })
  @Index({ where: '"sourceId" IS NOT NULL' })
  sourceId!: string | null;

  @Column('text')
  excerpt!: string;

  @Column('jsonb')
  details!: Activity['details'];

  @Column('boolean', { default: false })
  isRead!: boolean;

  @TimestampColumn()
  createdAt!: Date;
}
