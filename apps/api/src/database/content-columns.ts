import { Column, PrimaryColumn } from 'typeorm';
import { TimestampColumn } from './columns';

/** The columns of every record that a user writes for others to read. */
export abstract class ContentColumns {
  @PrimaryColumn('uuid')
  id!: string;

  /** By reports, a moderator, the text filter or its author's suspension. */
  @Column('boolean', { default: false })
  hidden!: boolean;

  @TimestampColumn()
  createdAt!: Date;

  @TimestampColumn({ nullable: true })
  editedAt!: Date | null;
}

export function formatTimestamps<Row extends ContentColumns>(row: Row) {
  return {
    ...row,
    createdAt: row.createdAt.toISOString(),
    editedAt: row.editedAt?.toISOString() ?? null,
  };
}
