import type { AppContext } from '../../../context';
import { publishEvent } from '../../../events/publish-event';
import type { ReelEntity } from './reel.entities';

export function publishReelChange(
  context: AppContext,
  { id, ownerId, state, percent }: ReelEntity,
): Promise<void> {
  return publishEvent(
    context,
    { type: 'reelChanged', reelId: id, state, percent },
    { channels: [`user:${ownerId}`] },
  );
}
