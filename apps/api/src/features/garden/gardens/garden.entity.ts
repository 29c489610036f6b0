import {
  DEFAULT_WATERING_WEEKDAYS,
  type ClimateZone,
  type OptionalKind,
  type SoilType,
  type Visibility,
} from '@plotling/contract';
import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { TimestampColumn } from '../../../database/columns';
import { PhotoReference } from '../../account/media/photo.entity';

export const UNRATED_RANK = 3;
const PUBLIC_ROWS = `visibility = 'public' AND NOT hidden`;

@Entity('gardens')
@Index(['createdAt', 'id'])
@Index(['roundedLat', 'roundedLng'], { where: PUBLIC_ROWS })
@Index(['ratingRank', 'postCount'], { where: PUBLIC_ROWS })
export class GardenEntity {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid', { unique: true })
  @ForeignKey('users', { onDelete: 'CASCADE' })
  ownerId!: string;

  @Column('text')
  name!: string;

  /** Of the name. */
  @Column('tsvector', { default: '' })
  @Index({ type: 'gin' })
  searchVector!: string;

  @Column('text', { default: '' })
  description!: string;

  @Column('uuid', { nullable: true })
  @PhotoReference()
  @Index({ where: '"coverPhotoId" IS NOT NULL' })
  coverPhotoId!: string | null;

  @Column('text')
  soilType!: SoilType;

  @Column('boolean', { default: true })
  soilAwareWatering!: boolean;

  @Column('smallint', { array: true, default: DEFAULT_WATERING_WEEKDAYS })
  wateringWeekdays!: number[];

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

  /** Of the nearest town. Null if an older server created the garden during an upgrade. */
  @Column('smallint', { nullable: true })
  elevationM!: number | null;

  /** Kinds of task that no plant gets. */
  @Column('text', { array: true, default: [] })
  disabledKinds!: OptionalKind[];

  /** For a garden from before feeding, mulching and the like were planned: the day of that upgrade. */
  @Column('date', { nullable: true })
  upkeepStartsOn!: string | null;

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

  /** By reports or a moderator. */
  @Column('boolean', { default: false })
  hidden!: boolean;

  @TimestampColumn()
  createdAt!: Date;

  // Triggers maintain the columns below, so they stay right when a deletion cascades.

  /** Followers and requests together. */
  @Column('integer', { default: 0 })
  followCount!: number;

  @Column('integer', { default: 0 })
  approvedFollowCount!: number;

  @Column('integer', { default: 0 })
  postCount!: number;

  /** Living plants only. */
  @Column('integer', { default: 0 })
  plantCount!: number;

  @Column('integer', { default: 0 })
  ratingCount!: number;

  @Column('integer', { default: 0 })
  ratingSum!: number;

  /** The average with two more ratings of 3 stars, so that a single rating cannot rank first. */
  @Column('real', { default: UNRATED_RANK })
  ratingRank!: number;
}
