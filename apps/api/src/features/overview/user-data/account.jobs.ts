import type { AppContext } from '../../../context';
import { runWithLockRetries } from '../../../database/lock-retry';
import { setShortLockTimeout } from '../../../database/locks.queries';
import { enqueueJob, type JobDefinition } from '../../../jobs/job';
import { deleteMediaFilesJob } from '../../account/media/media.jobs';
import { UserEntity } from '../../account/users/user.entity';
import { CommentEntity } from '../../community/comments/comment.entity';
import { FollowEntity } from '../../community/follows/follow.entity';
import { RatingEntity } from '../../community/ratings/rating.entity';
import { GardenEntity } from '../../garden/gardens/garden.entity';
import { readRowBatches } from './user-rows.queries';
import { USER_TABLES } from './user-tables';

const RETRY_PERIOD_HOURS = 30 * 24;

/** Retries hourly for 30 days, since nothing else would finish the deletion. */
const DELETION_QUEUE_OPTIONS = {
  retryLimit: RETRY_PERIOD_HOURS,
  retryDelay: 3600,
  retryBackoff: false,
  retentionMinutes: RETRY_PERIOD_HOURS * 60,
};

export const deleteAccountFilesJob: JobDefinition<{ keys: string[] }> = {
  ...deleteMediaFilesJob,
  name: 'delete-account-files',
  queueOptions: DELETION_QUEUE_OPTIONS,
};

/** Deletes the records that `deleteAccount` has only hidden. */
export const purgeAccountJob: JobDefinition<{ userId: string }> = {
  name: 'purge-account',
  queueOptions: DELETION_QUEUE_OPTIONS,
  async run(context, { userId }) {
    // Separate transactions, so that the long one locks no other user's row.
    await runWithLockRetries(context, (transaction) => deleteVisitorRecords(transaction, userId));
    await runWithLockRetries(context, (transaction) => deleteOwnRecords(transaction, userId));
  },
};

async function deleteVisitorRecords({ database }: AppContext, ownerId: string): Promise<void> {
  await setShortLockTimeout(database);
  for (const { id: gardenId } of await database.findBy(GardenEntity, { ownerId })) {
    for (const entity of [CommentEntity, FollowEntity, RatingEntity]) {
      await database.delete(entity, { gardenId });
    }
  }
}

async function deleteOwnRecords(transaction: AppContext, userId: string): Promise<void> {
  const { database } = transaction;
  // The row lock blocks inserts that reference the user, so the list of files is complete.
  await database.find(UserEntity, { where: { id: userId }, lock: { mode: 'pessimistic_write' } });
  for (const table of USER_TABLES) {
    const { files } = table;
    if (!files) continue;
    for await (const rows of readRowBatches(database, table, userId)) {
      const keys = rows.flatMap((row) => files.listKeys(String(row.id)));
      await enqueueJob(transaction, deleteAccountFilesJob, { keys });
    }
  }
  await database.delete(UserEntity, { id: userId });
}
