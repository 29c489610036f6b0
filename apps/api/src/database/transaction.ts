import type { AppContext } from '../context';
import { createDeletedAccountError } from '../lib/api-error';
import { lockActiveUser } from './locks.queries';

export type TransactionBody<Result> = (transaction: AppContext) => Promise<Result>;

/** Passes `run` a context whose queries and jobs commit together. A nested call joins the outer. */
export function runInTransaction<Result>(
  context: AppContext,
  run: TransactionBody<Result>,
): Promise<Result> {
  if (context.database.queryRunner?.isTransactionActive) return run(context);
  return context.database.transaction((database) => run({ ...context, database }));
}

/** Also locks the user's row, which serializes their writes. Take it before a garden's lock. */
export function runInUserTransaction<Result>(
  context: AppContext,
  userId: string,
  run: TransactionBody<Result>,
): Promise<Result> {
  return runInTransaction(context, async (transaction) => {
    if (!(await lockActiveUser(transaction.database, userId))) throw createDeletedAccountError();
    return run(transaction);
  });
}
