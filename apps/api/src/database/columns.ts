import { Column, type ColumnOptions } from 'typeorm';

/** Millisecond precision matches JavaScript's Date, which keeps keyset cursors exact. */
export function TimestampColumn(options: ColumnOptions = {}): PropertyDecorator {
  return Column({ type: 'timestamptz', precision: 3, ...options });
}
