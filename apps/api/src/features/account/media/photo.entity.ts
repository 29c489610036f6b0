import type { PhotoKind } from '@plotling/contract';
import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { TimestampColumn } from '../../../database/columns';

@Entity('photos')
@Index(['ownerId', 'takenAt'])
export class PhotoEntity {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid')
  @ForeignKey('users', { onDelete: 'CASCADE' })
  ownerId!: string;

  @Column('text')
  kind!: PhotoKind;

  @Column('smallint')
  width!: number;

  @Column('smallint')
  height!: number;

  /** Of the photo and its thumbnail. */
  @Column('integer', { default: 0 })
  byteCount!: number;

  @TimestampColumn()
  takenAt!: Date;

  /** False while `takenAt` is only the time of the upload. */
  @Column('boolean', { default: true })
  hasCaptureDate!: boolean;

  @TimestampColumn()
  createdAt!: Date;
}

/**
 * Marks a column that uses a photo, which protects the photo from `deleteUnusedPhotosJob`.
 * The check is deferred so that deleting a user can cascade to both rows in any order.
 */
export function PhotoReference(): PropertyDecorator {
  return ForeignKey('photos', { deferrable: 'INITIALLY DEFERRED' });
}
