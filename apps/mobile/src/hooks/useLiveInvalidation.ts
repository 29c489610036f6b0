import type { Channel, SocketEvent } from '@plotling/contract';
import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useSocketEvents } from './useSocketEvents';

/** Subscribes to `channel`, and refetches `queryKey` after each event that `isAffectedBy` accepts. */
export function useLiveInvalidation(
  channel: Channel,
  queryKey: QueryKey,
  isAffectedBy: (event: SocketEvent) => boolean,
): void {
  const queryClient = useQueryClient();

  useSocketEvents(channel, async (event) => {
    if (!isAffectedBy(event)) return;
    // Invalidation does not restart a first fetch, whose reply may predate the event.
    await queryClient.cancelQueries({ queryKey });
    await queryClient.invalidateQueries({ queryKey });
  });
}
