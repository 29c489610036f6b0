import type { ListingDirection, ListingEvent, ListingState, ListingType } from '@plotling/contract';
import { Check, Column, Entity, ForeignKey, Index, PrimaryColumn, Unique } from 'typeorm';
import { TimestampColumn } from '../../../database/columns';
import { ContentColumns } from '../../../database/content-columns';
import { PhotoReference } from '../../account/media/photo.entity';

@Entity('listings')
@Index(['type', 'direction', 'lat', 'lng', 'expiresAt'], { where: `state = 'open' AND NOT hidden` })
@Index(['ownerId', 'createdAt', 'id'])
@Check('"startsAt" < "expiresAt"')
export class ListingEntity extends ContentColumns {
  @Column('uuid')
  @ForeignKey('users', { onDelete: 'CASCADE' })
  ownerId!: string;

  @Column('text')
  type!: ListingType;

  @Column('text', { default: 'offer' })
  direction!: ListingDirection;

  @Column('text')
  title!: string;

  @Column('text')
  body!: string;

  @Column('uuid', { nullable: true })
  @PhotoReference()
  @Index({ where: '"photoId" IS NOT NULL' })
  photoId!: string | null;

  /** The rounded position of the owner's garden; a trigger updates it when the garden moves. */
  @Column('double precision')
  lat!: number;

  @Column('double precision')
  lng!: number;

  @Column('text', { default: 'open' })
  state!: ListingState;

  @TimestampColumn({ nullable: true })
  startsAt!: Date | null;

  @TimestampColumn()
  expiresAt!: Date;
}

@Entity('threads')
@Unique(['listingId', 'guestId'])
export class ThreadEntity {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid')
  @ForeignKey('listings', { onDelete: 'CASCADE' })
  listingId!: string;

  /** The participant who does not own the listing. */
  @Column('uuid')
  @ForeignKey('users', { onDelete: 'CASCADE' })
  @Index()
  guestId!: string;

  @TimestampColumn({ nullable: true })
  lastMessageAt!: Date | null;
}

@Entity('thread_messages')
@Index(['threadId', 'createdAt', 'id'])
export class ThreadMessageEntity extends ContentColumns {
  @Column('uuid')
  @ForeignKey('threads', { onDelete: 'CASCADE' })
  threadId!: string;

  @Column('uuid')
  @ForeignKey('users', { onDelete: 'CASCADE' })
  @Index()
  authorId!: string;

  @Column('text')
  text!: string;

  @Column('jsonb', { nullable: true })
  event!: ListingEvent | null;

  /** By the recipient. */
  @Column('boolean', { default: false })
  isRead!: boolean;
}
