import { LessThan } from 'typeorm';
import type { JobDefinition } from '../../../jobs/job';
import { AuthorizationCodeEntity } from './authorization-code.entity';
import { EmailCodeEntity } from './email-code.entity';
import { SessionEntity } from './session.entity';

export const deleteExpiredCredentialsJob: JobDefinition = {
  name: 'delete-expired-credentials',
  cron: '40 * * * *',
  async run({ database, clock }) {
    for (const entity of [EmailCodeEntity, AuthorizationCodeEntity, SessionEntity]) {
      await database.delete(entity, { expiresAt: LessThan(clock.now()) });
    }
  },
};
