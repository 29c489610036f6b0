import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { Raw } from 'typeorm';
import type { AppContext } from '../context';
import { ApiError } from './api-error';
import { signMessage } from './secrets';

export interface RateLimit {
  name: string;
  maxRequests: number;
  windowSeconds: number;
}

/**
 * Counts one request by `subject` (a user id, an e-mail address or an IP address) and throws
 * `rateLimited` past the limit. It takes its own connection, so call it outside transactions.
 */
export async function enforceRateLimit(
  context: AppContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const limiter = new RateLimiterPostgres({
    storeClient: context.database.dataSource,
    storeType: 'typeorm',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxRequests,
    duration: limit.windowSeconds,
  });
  try {
    await limiter.consume(hashSubject(context, subject));
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    const retrySeconds = Math.ceil(rejection.msBeforeNext / 1000);
    throw new ApiError(
      'rateLimited',
      `${limit.name} allows ${limit.maxRequests} requests per ${limit.windowSeconds} s; retry in ${retrySeconds} s`,
    );
  }
}

/** Deletes the counters of `subjects` for every limit. */
export async function deleteRateLimits(context: AppContext, subjects: string[]): Promise<void> {
  const hashes = subjects.map((subject) => hashSubject(context, subject));
  await context.database.delete('rate_limits', {
    key: Raw((key) => `split_part(${key}, ':', 2) = ANY(:hashes)`, { hashes }),
  });
}

export function hashSubject({ settings }: AppContext, subject: string): string {
  return signMessage(settings.SECRET_KEY, `rate-limit:${subject}`);
}
