import { Column, Entity, PrimaryColumn } from 'typeorm';
import { TimestampColumn } from '../../../database/columns';

/** A one-time code that proves access to a mailbox. */
@Entity('email_codes')
export class EmailCodeEntity {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('text')
  email!: string;

  /** An HMAC, because a plain hash of 6 digits is trivial to reverse. */
  @Column('text')
  codeSignature!: string;

  @Column('smallint', { default: 0 })
  attemptCount!: number;

  @TimestampColumn()
  expiresAt!: Date;
}
