import type { Exposure, PlantStatus, Season } from '@plotling/contract';
import { Check, Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { TimestampColumn } from '../../../database/columns';

@Entity('plants')
@Index(['gardenId', 'createdAt', 'id'])
@Check('"wateringEveryDays" > 0')
export class PlantEntity {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid')
  @ForeignKey('gardens', { onDelete: 'CASCADE' })
  gardenId!: string;

  /** The name of a care sheet, a species of a sheet's genus, or free text. */
  @Column('text')
  speciesName!: string;

  @Column('text', { nullable: true })
  customName!: string | null;

  @Column('text', { nullable: true })
  variety!: string | null;

  @Column('text', { nullable: true })
  zone!: string | null;

  @Column('text', { default: 'healthy' })
  status!: PlantStatus;

  /** Follows the plant's diagnoses, as `status` does. */
  @Column('boolean', { default: false })
  isWorsening!: boolean;

  @Column('text', { default: 'open' })
  exposure!: Exposure;

  /** False for a pot, and while the gardener has not said. */
  @Column('boolean', { default: false })
  isInGround!: boolean;

  @Column('smallint')
  wateringEveryDays!: number;

  /** The season in which the gardener last set or confirmed `wateringEveryDays`. */
  @Column('text')
  intervalSeason!: Season;

  /** The last watering before the plant was added; done tasks may be later. */
  @Column('date', { nullable: true })
  reportedWateredOn!: string | null;

  @Column('date', { nullable: true })
  plantedOn!: string | null;

  /** `createdAt` as the garden's date. */
  @Column('date')
  addedOn!: string;

  @TimestampColumn()
  createdAt!: Date;
}
