import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { TimestampColumn } from '../../../database/columns';

/** An MP4 and its poster in the media store. One reel or one post uses it. */
@Entity('videos')
export class VideoEntity {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid')
  @ForeignKey('users', { onDelete: 'CASCADE' })
  @Index()
  ownerId!: string;

  @Column('integer')
  byteCount!: number;

  @TimestampColumn()
  createdAt!: Date;
}

/** As `PhotoReference`: protects the video from `deleteUnusedVideosJob`. */
export function VideoReference(): PropertyDecorator {
  return ForeignKey('videos', { deferrable: 'INITIALLY DEFERRED' });
}
