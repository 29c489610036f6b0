import type { AppContext } from '../../../context';
import { runInTransaction } from '../../../database/transaction';
import { enqueueJob, type JobDefinition } from '../../../jobs/job';
import { listPhotoKeys } from './photo-files';
import { deleteUnusedRows } from './unused-media.queries';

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
  run: (context) => deleteUnusedMedia(context, 'photos', listPhotoKeys),
};

export async function deleteUnusedMedia(
  context: AppContext,
  table: 'photos' | 'videos',
  listKeys: (id: string) => string[],
): Promise<void> {
  let deletedCount: number;
  do {
    deletedCount = await runInTransaction(context, async (transaction) => {
      const ids = await deleteUnusedRows(transaction, table, BATCH_SIZE);
      const keys = ids.flatMap(listKeys);
      if (keys.length > 0) await enqueueJob(transaction, deleteMediaFilesJob, { keys });
      return ids.length;
    });
  } while (deletedCount === BATCH_SIZE);
}
