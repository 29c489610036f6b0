import type { AppContext } from '../../../context';
import { runWithLockRetries } from '../../../database/lock-retry';
import { setShortLockTimeout } from '../../../database/locks.queries';
import { enqueueJob } from '../../../jobs/job';
import { deleteRateLimits } from '../../../lib/rate-limit';
import { deleteEmailCodes, verifyEmailCode } from '../../account/auth/email-code.service';
import { UserEntity } from '../../account/users/user.entity';
import { GardenEntity } from '../../garden/gardens/garden.entity';
import {
  propagateGardenChange,
  publishAccessChange,
} from '../../community/garden-pages/garden.events';
import { HolidayLinkEntity } from '../../garden/holiday/holiday.entities';
import { deleteRenderJobs } from '../../studio/reels/reel.jobs';
import { purgeAccountJob } from './account.jobs';

type DeletionResult =
  { status: 'deleted' | 'noAccount'; email: string } | { status: 'wrongCode' | 'expiredCode' };

/** These can be large, and others cannot reach them once the garden is hidden. */
const TABLES_PURGED_BY_JOB = [
  'chat_messages',
  'gardens',
  'photos',
  'score_awards',
  'score_days',
  'videos',
];

/**
 * Signs the user out, frees their address and removes them from all that others see.
 * `purgeAccountJob` deletes the rest.
 */
export function deleteAccount(context: AppContext, userId: string): Promise<void> {
  return runWithLockRetries(context, (transaction) => closeAccount(transaction, userId));
}

export function deleteAccountWithEmailCode(
  context: AppContext,
  form: { codeId: string; code: string },
): Promise<DeletionResult> {
  return runWithLockRetries(context, async (transaction) => {
    const verification = await verifyEmailCode(transaction, 'accountDeletion', form);
    if (verification.status !== 'verified') return verification;

    const { email } = verification;
    const user = await transaction.database.findOneBy(UserEntity, { email });
    if (!user) return { status: 'noAccount', email };
    await closeAccount(transaction, user.id);
    return { status: 'deleted', email };
  });
}

async function closeAccount(transaction: AppContext, userId: string): Promise<void> {
  const { database, clock } = transaction;
  const user = await database.findOne(UserEntity, {
    where: { id: userId },
    lock: { mode: 'for_no_key_update' },
  });
  if (!user || user.deletedAt) return;

  await setShortLockTimeout(database);
  await hideGardens(transaction, userId);
  await publishAccessChange(transaction, userId);
  await deleteRenderJobs(transaction, userId);
  await deleteDependentRows(transaction, userId);
  await deleteEmailCodes(transaction, user.email);
  await deleteRateLimits(transaction, [userId, user.email]);
  await enqueueJob(transaction, purgeAccountJob, { userId });
  // Last, because changing a unique column blocks other users' inserts that reference the user.
  // The id is no valid address, so nobody can sign in with it.
  await database.update(UserEntity, { id: userId }, { email: userId, deletedAt: clock.now() });
}

async function hideGardens(transaction: AppContext, ownerId: string): Promise<void> {
  const { database } = transaction;
  await database.update(GardenEntity, { ownerId }, { visibility: 'private', hidden: true });
  for (const garden of await database.findBy(GardenEntity, { ownerId })) {
    await database.delete(HolidayLinkEntity, { gardenId: garden.id });
    await propagateGardenChange(transaction, garden);
  }
}

/**
 * Follows every cascading foreign key to `users`, so a new table cannot be forgotten here.
 * Triggers correct other users' counts and averages.
 */
async function deleteDependentRows({ database }: AppContext, userId: string): Promise<void> {
  const foreignKeys = database.dataSource.entityMetadatas
    .filter(({ tableName }) => !TABLES_PURGED_BY_JOB.includes(tableName))
    .flatMap((entity) => entity.foreignKeys)
    .filter((key) => key.referencedTablePath === 'users' && key.onDelete === 'CASCADE');
  for (const { entityMetadata, columnNames } of foreignKeys) {
    const criteria = Object.fromEntries(columnNames.map((column) => [column, userId]));
    await database.delete(entityMetadata.target, criteria);
  }
}
