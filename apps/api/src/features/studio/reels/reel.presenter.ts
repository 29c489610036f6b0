import type { Reel } from '@plotling/contract';
import type { AppContext } from '../../../context';
import { toVideo } from '../../account/media/video.service';
import type { ReelEntity } from './reel.entities';
import { getRenderProgress } from './reel.rules';

export function toReel(context: AppContext, reel: ReelEntity): Reel {
  const video = reel.videoId ? toVideo(context, reel.videoId) : null;
  return {
    ...reel,
    ...getRenderProgress(reel, context.clock.now()),
    video,
    videoUrl: video?.url ?? null,
    createdAt: reel.createdAt.toISOString(),
  };
}
