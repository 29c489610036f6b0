import type {
  ModerationAction,
  ModerationItem,
  ReportReason,
  ReportState,
  ReportTargetType,
} from '@plotling/contract';
import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { TimestampColumn } from '../../../database/columns';

export interface ReportedContent extends Pick<ModerationItem, 'title' | 'text'> {
  photoIds: string[];
  videoId: string | null;
  /** The reporter could see only the title, so the other fields are empty. */
  isTitleOnly?: true;
}

/** `targetId` has no foreign key, so deleting a record does not erase its reports or history. */
abstract class TargetColumns {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('text')
  targetType!: ReportTargetType;

  @Column('uuid')
  targetId!: string;

  @TimestampColumn()
  createdAt!: Date;
}

@Entity('reports')
@Index(['targetId', 'targetType', 'reporterId'], { unique: true, where: `state = 'open'` })
@Index(['targetId'])
export class ReportEntity extends TargetColumns {
  @Column('uuid')
  @ForeignKey('users', { onDelete: 'CASCADE' })
  @Index()
  reporterId!: string;

  @Column('uuid')
  @ForeignKey('users', { onDelete: 'CASCADE' })
  @Index()
  authorId!: string;

  @Column('text')
  reason!: ReportReason;

  @Column('text', { default: '' })
  note!: string;

  @Column('text', { default: 'open' })
  state!: ReportState;

  /** The target at the time of the report. */
  @Column('jsonb')
  content!: ReportedContent;
}

@Entity('moderation_actions')
@Index(['createdAt', 'id'])
@Index(['targetId', 'createdAt'])
export class ModerationActionEntity extends TargetColumns {
  @Column('text')
  action!: ModerationAction['action'];

  @Column('uuid', { nullable: true })
  @ForeignKey('users', { onDelete: 'SET NULL' })
  @Index()
  moderatorId!: string | null;

  @Column('uuid')
  @ForeignKey('users', { onDelete: 'CASCADE' })
  @Index()
  authorId!: string;

  @Column('text', { nullable: true })
  reason!: ReportReason | null;

  @Column('text')
  excerpt!: string;
}
