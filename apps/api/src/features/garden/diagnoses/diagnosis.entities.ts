import type { Diagnosis, Severity } from '@plotling/contract';
import { Check, Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { TimestampColumn } from '../../../database/columns';
import { PhotoReference } from '../../account/media/photo.entity';

@Entity('diagnoses')
@Index(['plantId', 'createdAt'])
@Check('severity BETWEEN 1 AND 5')
@Check(`(state = 'resolved') = ("resolvedOn" IS NOT NULL)`)
export class DiagnosisEntity {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid')
  @ForeignKey('plants', { onDelete: 'CASCADE' })
  plantId!: string;

  @Column('uuid')
  @PhotoReference()
  @Index()
  photoId!: string;

  /** The name and the treatment are read from the catalog, in the reader's language. */
  @Column('text')
  problemCode!: string;

  @Column('smallint')
  severity!: Severity;

  @Column('text', { default: 'open' })
  state!: Diagnosis['state'];

  @Column('boolean', { default: false })
  isWorsening!: boolean;

  @Column('date')
  followUpOn!: string;

  /** `createdAt` as the garden's date. */
  @Column('date')
  diagnosedOn!: string;

  @Column('date', { nullable: true })
  resolvedOn!: string | null;

  @TimestampColumn()
  createdAt!: Date;
}

@Entity('recovery_checks')
@Index(['diagnosisId', 'sequenceNumber'], { unique: true })
@Check('severity BETWEEN 1 AND 5')
export class RecoveryCheckEntity {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid')
  @ForeignKey('diagnoses', { onDelete: 'CASCADE' })
  diagnosisId!: string;

  /** Counts from 1 within the diagnosis. */
  @Column('integer')
  sequenceNumber!: number;

  @Column('uuid')
  @PhotoReference()
  @Index()
  photoId!: string;

  @Column('smallint')
  severity!: Severity;

  @Column('text', { nullable: true })
  note!: string | null;

  /** `checkedAt` as the garden's date. */
  @Column('date')
  checkedOn!: string;

  @TimestampColumn()
  checkedAt!: Date;
}
