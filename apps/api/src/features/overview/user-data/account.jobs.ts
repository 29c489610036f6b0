import type { JobDefinition } from '../../../jobs/job';
import { deleteMediaFilesJob } from '../../account/media/media.jobs';

const RETRY_PERIOD_HOURS = 30 * 24;

/** Retries hourly for 30 days, since its payload is the only remaining record of the files. */
export const deleteAccountFilesJob: JobDefinition<{ keys: string[] }> = {
  ...deleteMediaFilesJob,
  name: 'delete-account-files',
  queueOptions: {
    retryLimit: RETRY_PERIOD_HOURS,
    retryDelay: 3600,
    retryBackoff: false,
    retentionMinutes: RETRY_PERIOD_HOURS * 60,
  },
};
