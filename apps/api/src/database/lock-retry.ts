import { setTimeout } from 'node:timers/promises';
import type { AppContext } from '../context';
import { runInTransaction, type TransactionBody } from './transaction';

/** The SQLSTATEs lock_not_available and deadlock_detected. */
const LOCK_ERROR_CODES = ['55P03', '40P01'];
const MAX_ATTEMPT_COUNT = 60;
const MAX_RETRY_DELAY_MS = 200;

/**
 * For a transaction that cannot take its locks in the order that other writers use. After
 * `setShortLockTimeout`, it rolls back and runs again before a deadlock can abort another writer.
 */
export async function runWithLockRetries<Result>(
  context: AppContext,
  run: TransactionBody<Result>,
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await runInTransaction(context, run);
    } catch (error) {
      const { code = '' } = error as { code?: string };
      if (!LOCK_ERROR_CODES.includes(code) || attemptCount === MAX_ATTEMPT_COUNT) throw error;
      await setTimeout(Math.random() * MAX_RETRY_DELAY_MS);
    }
  }
}
