import type { DailyForecast } from '@plotling/contract';
import { Column, Entity, PrimaryColumn } from 'typeorm';
import { TimestampColumn } from '../../database/columns';

@Entity('forecasts')
export class ForecastEntity {
  @PrimaryColumn('text')
  cell!: string;

  /** Changes with every fetch, which tells an agenda that it is out of date. */
  @Column('uuid')
  revision!: string;

  /** Empty when the last fetch failed. */
  @Column('jsonb')
  days!: DailyForecast[];

  @TimestampColumn()
  expiresAt!: Date;
}
