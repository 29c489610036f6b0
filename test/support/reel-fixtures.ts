import type { CreateReelInput, Reel } from '@plotling/contract';
import { vi } from 'vitest';
import type {
  MusicChange,
  RenderOptions,
  Storyboard,
} from '../../apps/api/src/adapters/video/video-renderer';
import { VideoEntity } from '../../apps/api/src/features/account/media/video.entity';
import { getVideoKeys } from '../../apps/api/src/features/account/media/video.service';
import { renderReelJob } from '../../apps/api/src/features/studio/reels/reel.jobs';
import type { JobDefinition } from '../../apps/api/src/jobs/job';
import type { ApiClient } from '../../dev/server/api-client';
import { TINY_JPEG, uploadTinyPhotos } from './photo-fixtures';
import type { TestServer } from './test-server';

export const STUB_VIDEO_CONTENT = '0123456789';

export async function addReel(client: ApiClient, overrides: Partial<CreateReelInput> = {}) {
  const photoIds = overrides.photoIds ?? (await uploadTinyPhotos(client));
  return client.post<Reel>('/reels', { template: 'reel', ...overrides, photoIds });
}

/** Runs the render job with a stub for ffmpeg, and returns the storyboard or music change that it received. */
export async function renderWithStub(
  { context }: TestServer,
  reel: Pick<Reel, 'id'>,
  runDuringRender: (options: RenderOptions) => unknown = () => {},
): Promise<Storyboard | MusicChange | undefined> {
  const renderVideo = vi.fn(async (_source: Storyboard | MusicChange, options: RenderOptions) => {
    await runDuringRender(options);
    options.signal.throwIfAborted();
    return { video: Buffer.from(STUB_VIDEO_CONTENT), poster: TINY_JPEG, durationSeconds: 1 };
  });
  const adapters = {
    ...context.adapters,
    videoRenderer: { renderVideo, changeMusic: renderVideo },
  };
  await renderReelJob.run({ ...context, adapters }, { reelId: reel.id });
  return renderVideo.mock.lastCall?.[0];
}

export async function addReadyReel(server: TestServer, client: ApiClient): Promise<Reel> {
  const reel = await addReel(client);
  await renderWithStub(server, reel);
  return client.get(`/reels/${reel.id}`);
}

export async function listVideoKeys({ context }: TestServer, ownerId: string): Promise<string[]> {
  const videos = await context.database.findBy(VideoEntity, { ownerId });
  return videos.flatMap(({ id }) => Object.values(getVideoKeys(id)));
}

/** Works through a queue, as a worker process would. */
export async function runEnqueuedJobs({ context }: TestServer, job: JobDefinition): Promise<void> {
  for (const { id, data } of await context.jobQueue.fetch<object>(job.name, { batchSize: 100 })) {
    await job.run(context, data);
    await context.jobQueue.complete(job.name, id);
  }
}
