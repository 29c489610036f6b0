import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { TimestampColumn } from '../../../database/columns';

@Entity('follows')
@Index(['gardenId', 'createdAt', 'followerId'])
export class FollowEntity {
  @PrimaryColumn('uuid')
  @ForeignKey('users', { onDelete: 'CASCADE' })
  followerId!: string;

  @PrimaryColumn('uuid')
  @ForeignKey('gardens', { onDelete: 'CASCADE' })
  gardenId!: string;

  /** By the owner. Following a public garden needs no approval. */
  @Column('boolean', { default: false })
  isApproved!: boolean;

  @TimestampColumn()
  createdAt!: Date;
}
