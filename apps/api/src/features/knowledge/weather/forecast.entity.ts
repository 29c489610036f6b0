import type { DailyForecast } from '@plotling/contract';
import { Column, Entity, PrimaryColumn } from 'typeorm';
import type { WeatherDay } from '../../../adapters/weather/weather-client';
import { TimestampColumn } from '../../../database/columns';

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

  /** Accumulated past days, then the forecast, for the soil balance. Hot reads load only `days`. */
  @Column('jsonb', { default: [] })
  weatherSeries!: WeatherDay[];

  /** The cell's date at the last successful fetch. */
  @Column('date', { nullable: true })
  fetchedOn!: string | null;

  @TimestampColumn()
  expiresAt!: Date;
}
