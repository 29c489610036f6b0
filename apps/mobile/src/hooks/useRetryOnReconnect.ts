import { useEffect, useEffectEvent, useRef } from 'react';
import { useIsOnline } from './useIsOnline';

/**
 * Calls `onRetry` at most once for each lost connection, when the device is online again and
 * `isInterrupted` is true. A request may report its failure only after the reconnection.
 */
export function useRetryOnReconnect(isInterrupted: boolean, onRetry: () => void): void {
  const isOnline = useIsOnline();
  const wasOfflineRef = useRef(false);
  const retryRequest = useEffectEvent(onRetry);

  useEffect(() => {
    if (!isOnline) {
      wasOfflineRef.current = true;
    } else if (isInterrupted && wasOfflineRef.current) {
      wasOfflineRef.current = false;
      retryRequest();
    }
  }, [isInterrupted, isOnline]);
}
