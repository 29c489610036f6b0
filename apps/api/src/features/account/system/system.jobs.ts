import { LessThan } from 'typeorm';
import type { JobDefinition } from '../../../jobs/job';
import { RateLimitEntity } from './rate-limit.entity';

export const deleteExpiredRateLimitsJob: JobDefinition = {
  name: 'delete-expired-rate-limits',
  cron: '50 * * * *',
  async run({ database }) {
    // rate-limiter-flexible reads the system time, not the context's clock.
    await database.delete(RateLimitEntity, { expire: LessThan(String(Date.now())) });
  },
};
