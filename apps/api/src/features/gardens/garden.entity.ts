import type { ClimateZone, SoilType, Visibility } from '@plotling/contract';
import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { TimestampColumn } from '../../database/columns';

@Entity('gardens')
export class GardenEntity {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid', { unique: true })
  @ForeignKey('users', { onDelete: 'CASCADE' })
  ownerId!: string;

  @Column('text')
  name!: string;

  @Column('text')
  soilType!: SoilType;

  @Column('text')
  climateZone!: ClimateZone;

  /** Exact, and so for the owner only. Everything derived from it uses the rounded pair. */
  @Column('double precision')
  lat!: number;

  @Column('double precision')
  lng!: number;

  @Column('double precision')
  roundedLat!: number;

  @Column('double precision')
  roundedLng!: number;

  @Column('text')
  weatherCell!: string;

  @Column('text')
  townName!: string;

  @Column('text')
  regionCode!: string;

  @Column('text')
  regionName!: string;

  @Column('text')
  timeZone!: string;

  @Column('text', { default: 'private' })
  visibility!: Visibility;

  @Column('boolean', { default: false })
  showOnMap!: boolean;

  @TimestampColumn()
  createdAt!: Date;
}
