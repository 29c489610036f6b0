import type { Channel } from '@plotling/contract';
import { useEffect, useEffectEvent } from 'react';
import { socketClient, type SocketListener } from '../services/socket-client';

/**
 * Subscribes to `channel` while mounted; pass null for events that are addressed to the user.
 * `listener` receives the events of all channels, so it must check their type and ids.
 */
export function useSocketEvents(channel: Channel | null, listener: SocketListener): void {
  const handleEvent = useEffectEvent(listener);

  useEffect(() => socketClient.addListener((event) => handleEvent(event)), []);
  useEffect(() => (channel ? socketClient.subscribe(channel) : undefined), [channel]);
}
