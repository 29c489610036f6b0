import type { Exposure, PlantCareSettings, PlantStatus, PotSize, Season } from '@plotling/contract';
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

  /** The exposure to return to, while the plant is indoors or in storage for the winter. */
  @Column('text', { nullable: true })
  summerExposure!: Exposure | null;

  @Column('jsonb', { default: {} })
  careSettings!: PlantCareSettings;

  @Column('boolean', { default: false })
  isInGround!: boolean;

  @Column('text', { nullable: true })
  potSize!: PotSize | null;

  @Column('boolean', { default: false })
  isEstablished!: boolean;

  /** Every replan updates it, unless `hasCustomInterval` is true. */
  @Column('smallint')
  wateringEveryDays!: number;

  /** The default keeps an interval that a 0.2.0 process inserts during an upgrade. */
  @Column('boolean', { default: true })
  hasCustomInterval!: boolean;

  /** Only 0.2.0 processes use it, during an upgrade. */
  @Column('text', { nullable: true, select: false })
  intervalSeason!: Season | null;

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
