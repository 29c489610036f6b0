import type { PostKind } from '@plotling/contract';
import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { ContentColumns } from '../../../database/content-columns';
import { PhotoReference } from '../../account/media/photo.entity';
import { VideoReference } from '../../account/media/video.entity';

/** A post stores no position: it is read from the garden, so a privacy change applies at once. */
@Entity('posts')
// Includes `hidden`, so that the feed chooses its posts by an index-only scan.
@Index(['gardenId', 'createdAt', 'id', 'hidden'])
@Index(['gardenId', 'createdAt', 'id'], { where: `kind = 'bloom'` })
export class PostEntity extends ContentColumns {
  @Column('uuid')
  @ForeignKey('gardens', { onDelete: 'CASCADE' })
  gardenId!: string;

  @Column('text')
  kind!: PostKind;

  @Column('text')
  text!: string;

  @Column('uuid', { nullable: true })
  @VideoReference()
  @Index({ unique: true, where: '"videoId" IS NOT NULL' })
  videoId!: string | null;

  /** Comments that are not hidden; maintained by a trigger. */
  @Column('integer', { default: 0 })
  commentCount!: number;
}

@Entity('post_photos')
export class PostPhotoEntity {
  @PrimaryColumn('uuid')
  @ForeignKey('posts', { onDelete: 'CASCADE' })
  postId!: string;

  @PrimaryColumn('smallint')
  position!: number;

  @Column('uuid')
  @PhotoReference()
  @Index()
  photoId!: string;
}
