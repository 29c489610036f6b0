import type { JobDefinition } from '../../../jobs/job';
import { deleteUnusedMedia } from './media.jobs';
import { listVideoKeys } from './video.service';

/** Deletes what a killed worker or a refused post left behind. */
export const deleteUnusedVideosJob: JobDefinition = {
  name: 'delete-unused-videos',
  cron: '40 */6 * * *',
  run: (context) => deleteUnusedMedia(context, 'videos', listVideoKeys),
};
