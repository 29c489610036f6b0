import type { Reel, ReelMood, ReelTemplate } from '@plotling/contract';
import { Check, Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { TimestampColumn } from '../../../database/columns';
import { PhotoReference } from '../../account/media/photo.entity';
import { VideoReference } from '../../account/media/video.entity';

@Entity('reels')
@Index(['ownerId', 'createdAt', 'id'])
@Index(['heartbeatAt'], { where: `state = 'rendering'` })
@Check(`state <> 'ready' OR "videoId" IS NOT NULL`)
@Check(`state <> 'rendering' OR "heartbeatAt" IS NOT NULL`)
@Check(`(state = 'failed') = ("failureCode" IS NOT NULL)`)
export class ReelEntity {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid')
  @ForeignKey('users', { onDelete: 'CASCADE' })
  ownerId!: string;

  @Column('text')
  template!: ReelTemplate;

  /** Not references: a reel does not keep a photo that its owner deleted from the garden. */
  @Column('uuid', { array: true })
  photoIds!: string[];

  @Column('text')
  mood!: ReelMood;

  @Column('text')
  state!: Reel['state'];

  @Column('smallint')
  percent!: number;

  @Column('text', { nullable: true })
  failureCode!: Reel['failureCode'];

  /** The only render that may write to this row, which excludes a worker that was presumed dead. */
  @Column('uuid', { nullable: true })
  attemptId!: string | null;

  /** Renders started since the user last requested one. */
  @Column('smallint')
  attemptCount!: number;

  @TimestampColumn({ nullable: true })
  heartbeatAt!: Date | null;

  @Column('uuid', { nullable: true })
  @VideoReference()
  @Index({ unique: true })
  videoId!: string | null;

  /** The video's music. It differs from `mood` while the music is being changed. */
  @Column('text', { nullable: true })
  videoMood!: ReelMood | null;

  @TimestampColumn()
  createdAt!: Date;
}

/** A photo that was uploaded for a reel alone. It is kept for retries. */
@Entity('reel_uploads')
export class ReelUploadEntity {
  @PrimaryColumn('uuid')
  @ForeignKey('reels', { onDelete: 'CASCADE' })
  reelId!: string;

  @PrimaryColumn('uuid')
  @PhotoReference()
  @Index()
  photoId!: string;
}
