import { MS_PER_DAY } from '@plotling/contract';
import type { EntityManager } from 'typeorm';
import type { AppContext } from '../../../context';
import { queryRows } from '../../../database/query';

/** Deletes up to `limit` rows that are a day old and that nothing uses, and returns their ids. */
export async function deleteUnusedRows(
  { database, clock }: AppContext,
  table: 'photos' | 'videos',
  limit: number,
): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    database,
    `DELETE FROM ${table} WHERE id IN (
       SELECT id FROM ${table}
       WHERE "createdAt" <= $1 AND ${buildUnusedCondition(database, table)} LIMIT $2
     ) RETURNING id`,
    [new Date(clock.now().getTime() - MS_PER_DAY), limit],
  );
  return rows.map(({ id }) => id);
}

/** Reads every non-cascading foreign key to `table`, so a new feature cannot be forgotten here. */
function buildUnusedCondition(database: EntityManager, table: 'photos' | 'videos'): string {
  return database.dataSource.entityMetadatas
    .flatMap((entity) => entity.foreignKeys)
    .filter((key) => key.referencedTablePath === table && key.onDelete !== 'CASCADE')
    .map(
      ({ entityMetadata, columnNames: [column] }) =>
        `NOT EXISTS (SELECT FROM ${entityMetadata.tableName} WHERE "${column}" = ${table}.id)`,
    )
    .join(' AND ');
}
