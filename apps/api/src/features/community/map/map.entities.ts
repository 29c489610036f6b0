import type { PinType } from '@plotling/contract';
import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { TimestampColumn } from '../../../database/columns';
import { DeltaCounterColumns } from '../../../database/delta-counters';

/** A post that is on the map. `syncMapPins` writes it in the transaction of each change. */
@Entity('map_pins')
@Index(['gridY', 'gridX'])
@Index(['createdAt', 'id'])
@Index(['createdAt'], { where: '"isRecent"' })
export class MapPinEntity {
  @PrimaryColumn('uuid')
  @ForeignKey('posts', { onDelete: 'CASCADE' })
  id!: string;

  @Column('uuid')
  gardenId!: string;

  @Column('uuid')
  @Index()
  ownerId!: string;

  @Column('text')
  type!: PinType;

  /** The rounded longitude in hundredths of a degree. */
  @Column('integer')
  gridX!: number;

  /** The rounded latitude in hundredths of a degree. */
  @Column('integer')
  gridY!: number;

  /** Cleared by `compactMapJob` some time after the pin is 24 hours old. */
  @Column('boolean', { default: true })
  isRecent!: boolean;

  @TimestampColumn()
  createdAt!: Date;
}

/** Sums over the pins in a grid cell, appended by a trigger on `map_pins`. */
@Entity('map_cells')
@Index(['level', 'cellY', 'cellX'])
@Index(['id'], { where: 'NOT "isCompacted"' })
export class MapCellEntity extends DeltaCounterColumns {
  /** A pin's cell is its grid position shifted right by `level` bits. */
  @Column('smallint')
  level!: number;

  @Column('integer')
  cellX!: number;

  @Column('integer')
  cellY!: number;

  @Column('text')
  type!: PinType;

  @Column('boolean')
  isRecent!: boolean;

  @Column('integer')
  pinCount!: number;

  @Column('bigint')
  sumX!: string;

  @Column('bigint')
  sumY!: string;

  /** Of gridX² + gridY², for the variance of the positions. */
  @Column('bigint')
  sumOfSquares!: string;
}
