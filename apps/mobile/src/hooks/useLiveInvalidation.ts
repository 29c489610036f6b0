import type { Channel, SocketEvent } from '@plotling/contract';
import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { restartQueries } from '../offline/restart-queries';
import { useSocketEvents } from './useSocketEvents';

/**
 * Subscribes to `channel`, and refetches `queryKey` after each event that `isAffectedBy` accepts.
 * Pass null for events that are addressed to the user. A loss of access needs no handling here:
 * the subscription also brings `accessChanged`, after which every mounted query refetches.
 */
export function useLiveInvalidation(
  channel: Channel | null,
  queryKey: QueryKey,
  isAffectedBy: (event: SocketEvent) => boolean,
): void {
  const queryClient = useQueryClient();

  useSocketEvents(channel, async (event) => {
    if (isAffectedBy(event)) await restartQueries(queryClient, [queryKey]);
  });
}
