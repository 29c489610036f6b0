import { MS_PER_DAY } from '@plotling/contract';
import type { EntityManager } from 'typeorm';
import type { AppContext } from '../../../context';
import { queryRows } from '../../../database/query';
import { runInTransaction } from '../../../database/transaction';
import { enqueueJob, type JobDefinition } from '../../../jobs/job';
import { listPhotoKeys } from './photo-files';

const BATCH_SIZE = 500;

export const deleteMediaFilesJob: JobDefinition<{ keys: string[] }> = {
  name: 'delete-media-files',
  async run({ adapters }, { keys }) {
    for (const key of keys) await adapters.mediaStore.deleteFile(key);
  },
};

export const deleteUnusedPhotosJob: JobDefinition = {
  name: 'delete-unused-photos',
  cron: '30 */6 * * *',
  async run(context) {
    let deletedCount: number;
    do {
      deletedCount = await runInTransaction(context, deleteUnusedPhotoBatch);
    } while (deletedCount === BATCH_SIZE);
  },
};

async function deleteUnusedPhotoBatch(transaction: AppContext): Promise<number> {
  const { database, clock } = transaction;
  const photos = await queryRows<{ id: string }>(
    database,
    `DELETE FROM photos WHERE id IN (
       SELECT id FROM photos
       WHERE "createdAt" <= $1 AND ${buildUnusedCondition(database, 'photos')} LIMIT $2
     ) RETURNING id`,
    [new Date(clock.now().getTime() - MS_PER_DAY), BATCH_SIZE],
  );
  const keys = photos.flatMap(({ id }) => listPhotoKeys(id));
  if (keys.length > 0) await enqueueJob(transaction, deleteMediaFilesJob, { keys });
  return photos.length;
}

/** Reads every non-cascading foreign key to `table`, so a new feature cannot be forgotten here. */
export function buildUnusedCondition(database: EntityManager, table: 'photos' | 'videos'): string {
  return database.dataSource.entityMetadatas
    .flatMap((entity) => entity.foreignKeys)
    .filter((key) => key.referencedTablePath === table && key.onDelete !== 'CASCADE')
    .map(
      ({ entityMetadata, columnNames: [column] }) =>
        `NOT EXISTS (SELECT FROM ${entityMetadata.tableName} WHERE "${column}" = ${table}.id)`,
    )
    .join(' AND ');
}
