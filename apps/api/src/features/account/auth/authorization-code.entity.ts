import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { TimestampColumn } from '../../../database/columns';

/** The OAuth code that the sign-in page hands to the app in its redirect. */
@Entity('authorization_codes')
export class AuthorizationCodeEntity {
  @PrimaryColumn('text')
  codeHash!: string;

  @Column('uuid')
  @ForeignKey('users', { onDelete: 'CASCADE' })
  userId!: string;

  @Column('text')
  codeChallenge!: string;

  @Column('text')
  redirectUri!: string;

  @TimestampColumn()
  expiresAt!: Date;
}
