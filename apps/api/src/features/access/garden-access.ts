// Who may tend and manage a garden. Features filter their records by the id that they get here.
import type { Actor, AppContext } from '../../context';
import { runInTransaction, type TransactionBody } from '../../database/transaction';
import { ApiError, createNotFoundError } from '../../lib/api-error';
import { lockGarden } from './garden-access.queries';

/** The garden whose plants, tasks and diagnoses the actor may read and change. */
export function requireGardenId(actor: Pick<Actor, 'gardenId'>): string {
  if (!actor.gardenId) throw new ApiError('gardenRequired', 'create a garden with POST /gardens');
  return actor.gardenId;
}

/** Throws `notFound` unless the actor may read and change the garden's own settings. */
export function assertGardenOwner(actor: Pick<Actor, 'gardenId'>, gardenId: string): void {
  if (actor.gardenId !== gardenId.toLowerCase()) throw createNotFoundError('garden', gardenId);
}

/** Locks the garden's row, which serializes all writes to its plants and agenda. */
export function runInGardenTransaction<Result>(
  context: AppContext,
  gardenId: string,
  run: TransactionBody<Result>,
): Promise<Result> {
  return runInTransaction(context, async (transaction) => {
    const isLocked = await lockGarden(transaction.database, gardenId);
    if (!isLocked) throw createNotFoundError('garden', gardenId);
    return run(transaction);
  });
}
