import type { ContentChange } from '@plotling/contract';
import type { AppContext } from '../../../context';
import { publishEvent, type ServerChannel } from '../../../events/publish-event';
import { syncMapPins } from '../map/map-pin.service';
import type { PostEntity } from './post.entities';

type PostKey = Pick<PostEntity, 'id' | 'gardenId'>;

/** For a post that was created, edited, hidden or restored. */
export async function propagatePostChange(
  transaction: AppContext,
  post: PostKey,
  change: ContentChange,
): Promise<void> {
  await syncMapPins(transaction, post.gardenId);
  await publishPostChange(transaction, post, change);
}

export function publishPostChange(
  context: AppContext,
  { id, gardenId }: PostKey,
  change: ContentChange,
): Promise<void> {
  return publishEvent(
    context,
    { type: 'postChanged', change, postId: id, gardenId },
    {
      channels: listPostChannels({ id, gardenId }),
      record: change === 'removed' ? { type: 'garden', id: gardenId } : { type: 'post', id },
    },
  );
}

/** Every screen that shows the post or its comment count. */
export function listPostChannels({ id, gardenId }: PostKey): ServerChannel[] {
  return [`post:${id}`, `garden:${gardenId}`, `followers:${gardenId}`];
}
