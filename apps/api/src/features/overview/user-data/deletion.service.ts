import type { AppContext } from '../../../context';
import { queryRows } from '../../../database/query';
import { runInTransaction } from '../../../database/transaction';
import { enqueueJob } from '../../../jobs/job';
import { deleteRateLimits } from '../../../lib/rate-limit';
import { deleteEmailCodes, verifyEmailCode } from '../../account/auth/email-code.service';
import { publishPinRemoval } from '../../community/map/map-pin.service';
import { deleteRenderJobs } from '../../studio/reels/reel.jobs';
import { UserEntity } from '../../account/users/user.entity';
import { deleteAccountFilesJob } from './account.jobs';
import { readRowBatches } from './user-rows.queries';
import { USER_TABLES } from './user-tables';

type DeletionResult =
  { status: 'deleted' | 'noAccount'; email: string } | { status: 'wrongCode' | 'expiredCode' };

/**
 * Deletes all of the user's records in one transaction, and enqueues the deletion of their files.
 * Foreign keys cascade from `users`, and triggers correct other users' counts and averages.
 */
export function deleteAccount(context: AppContext, userId: string): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const { database } = transaction;
    // Concurrent deletions of users who follow or rate each other would deadlock.
    await database.query(`SELECT pg_advisory_xact_lock(hashtext('delete-account'))`);
    // The row lock blocks inserts that reference the user, so the list of files is complete.
    const [user] = await queryRows<{ email: string }>(
      database,
      'SELECT email FROM users WHERE id = $1 FOR UPDATE',
      [userId],
    );
    if (!user) return;

    await enqueueFileDeletions(transaction, userId);
    await deleteRenderJobs(transaction, userId);
    await publishPinRemoval(transaction, { ownerId: userId });
    await database.delete(UserEntity, { id: userId });
    await deleteEmailCodes(transaction, user.email);
    await deleteRateLimits(transaction, [userId, user.email]);
  });
}

export function deleteAccountWithEmailCode(
  context: AppContext,
  form: { codeId: string; code: string },
): Promise<DeletionResult> {
  return runInTransaction(context, async (transaction) => {
    const verification = await verifyEmailCode(transaction, 'accountDeletion', form);
    if (verification.status !== 'verified') return verification;

    const { email } = verification;
    const user = await transaction.database.findOneBy(UserEntity, { email });
    if (!user) return { status: 'noAccount', email };
    await deleteAccount(transaction, user.id);
    return { status: 'deleted', email };
  });
}

async function enqueueFileDeletions(transaction: AppContext, userId: string): Promise<void> {
  for (const table of USER_TABLES) {
    const { files } = table;
    if (!files) continue;
    for await (const rows of readRowBatches(transaction.database, table, userId)) {
      const keys = rows.flatMap((row) => files.listKeys(String(row.id)));
      await enqueueJob(transaction, deleteAccountFilesJob, { keys });
    }
  }
}
