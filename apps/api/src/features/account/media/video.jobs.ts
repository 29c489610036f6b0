import { MS_PER_DAY } from '@plotling/contract';
import { queryRows } from '../../../database/query';
import type { JobDefinition } from '../../../jobs/job';
import { buildUnusedCondition } from './media.jobs';
import { deleteVideo } from './video.service';

/** Deletes what a killed worker or a refused post left behind. */
export const deleteUnusedVideosJob: JobDefinition = {
  name: 'delete-unused-videos',
  cron: '40 */6 * * *',
  async run(context) {
    const { database, clock } = context;
    const videos = await queryRows<{ id: string }>(
      database,
      `SELECT id FROM videos WHERE "createdAt" <= $1 AND ${buildUnusedCondition(database, 'videos')}`,
      [new Date(clock.now().getTime() - MS_PER_DAY)],
    );
    for (const { id } of videos) await deleteVideo(context, id);
  },
};
