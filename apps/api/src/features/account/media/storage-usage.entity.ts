import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';

/** Triggers keep this equal to the sum of a user's photos and videos. */
@Entity('storage_usage')
export class StorageUsageEntity {
  @PrimaryColumn('uuid')
  @ForeignKey('users', { onDelete: 'CASCADE' })
  userId!: string;

  @Column('bigint')
  byteCount!: string;
}
