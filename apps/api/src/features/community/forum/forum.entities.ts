import type { ForumCategory } from '@plotling/contract';
import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { TimestampColumn } from '../../../database/columns';
import { ContentColumns } from '../../../database/content-columns';
import { PhotoReference } from '../../account/media/photo.entity';

@Entity('forum_topics')
@Index(['lastActiveAt', 'id'])
@Index(['category', 'lastActiveAt', 'id'])
export class ForumTopicEntity extends ContentColumns {
  @Column('uuid')
  @ForeignKey('users', { onDelete: 'CASCADE' })
  @Index()
  authorId!: string;

  @Column('text')
  category!: ForumCategory;

  @Column('text')
  title!: string;

  @Column('text')
  body!: string;

  @Column('uuid', { nullable: true })
  @PhotoReference()
  @Index({ where: '"photoId" IS NOT NULL' })
  photoId!: string | null;

  /** Of the title and the body. */
  @Column('tsvector')
  @Index({ type: 'gin' })
  searchVector!: string;

  /** Replies that are not hidden; maintained by a trigger. */
  @Column('integer', { default: 0 })
  replyCount!: number;

  @TimestampColumn()
  lastActiveAt!: Date;

  @Column('text', { nullable: true })
  acceptedSpeciesName!: string | null;
}

/** The photos of an identification topic after its first. */
@Entity('forum_topic_photos')
export class ForumTopicPhotoEntity {
  @PrimaryColumn('uuid')
  @ForeignKey('forum_topics', { onDelete: 'CASCADE' })
  topicId!: string;

  @PrimaryColumn('smallint')
  position!: number;

  @Column('uuid')
  @PhotoReference()
  @Index()
  photoId!: string;
}

@Entity('forum_replies')
@Index(['topicId', 'createdAt', 'id'])
@Index(['createdAt'])
@Index(['topicId', 'authorId'], { unique: true, where: '"speciesName" IS NOT NULL' })
export class ForumReplyEntity extends ContentColumns {
  @Column('uuid')
  @ForeignKey('forum_topics', { onDelete: 'CASCADE' })
  topicId!: string;

  @Column('uuid')
  @ForeignKey('users', { onDelete: 'CASCADE' })
  @Index()
  authorId!: string;

  @Column('text')
  body!: string;

  /** Makes the reply a species suggestion: a care sheet's key, or free text that equals `body`. */
  @Column('text', { nullable: true })
  speciesName!: string | null;

  @Column('tsvector', { default: '', select: false })
  @Index({ type: 'gin' })
  searchVector?: string;
}
