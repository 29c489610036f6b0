import { Check, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { TimestampColumn } from '../../../database/columns';

@Entity('blocks')
@Check('"blockerId" <> "blockedId"')
export class BlockEntity {
  @PrimaryColumn('uuid')
  @ForeignKey('users', { onDelete: 'CASCADE' })
  blockerId!: string;

  @PrimaryColumn('uuid')
  @ForeignKey('users', { onDelete: 'CASCADE' })
  @Index()
  blockedId!: string;

  @TimestampColumn()
  createdAt!: Date;
}
