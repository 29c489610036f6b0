import { Check, Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { TimestampColumn } from '../../../database/columns';

@Entity('ratings')
@Check('stars BETWEEN 1 AND 5')
export class RatingEntity {
  @PrimaryColumn('uuid')
  @ForeignKey('users', { onDelete: 'CASCADE' })
  raterId!: string;

  @PrimaryColumn('uuid')
  @ForeignKey('gardens', { onDelete: 'CASCADE' })
  @Index()
  gardenId!: string;

  @Column('smallint')
  stars!: number;

  @TimestampColumn()
  updatedAt!: Date;
}
