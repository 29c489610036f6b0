import { Column, Entity, PrimaryColumn } from 'typeorm';

/** rate-limiter-flexible inserts by position, so the column order matters. */
@Entity('rate_limits')
export class RateLimitEntity {
  @PrimaryColumn('varchar', { length: 255 })
  key!: string;

  @Column('integer', { default: 0 })
  points!: number;

  /** Unix time in milliseconds. */
  @Column('bigint', { nullable: true })
  expire!: string | null;
}
