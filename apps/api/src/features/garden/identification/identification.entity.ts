import type { Identification } from '@plotling/contract';
import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import type { SpeciesScore } from '../../../adapters/recognizer/recognizer';
import { TimestampColumn } from '../../../database/columns';

@Entity('identifications')
export class IdentificationEntity {
  @PrimaryColumn('uuid')
  id!: string;

  /** Cascades, because a scan alone does not keep its photo. */
  @Column('uuid')
  @ForeignKey('photos', { onDelete: 'CASCADE' })
  @Index()
  photoId!: string;

  @Column('boolean')
  isPlant!: boolean;

  @Column('jsonb')
  candidates!: SpeciesScore[];

  @Column('text')
  conditionLabel!: Identification['conditionLabel'];

  @TimestampColumn()
  createdAt!: Date;
}
