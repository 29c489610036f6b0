import { useEffect } from 'react';
import { useIsOnline } from '../hooks/useIsOnline';
import { replayRevocations } from './revocation-queue';

const RETRY_INTERVAL_MS = 60_000;

/** Revokes the sessions whose sign-out did not reach the server. */
export function useRevocationSync(): void {
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline) return;
    // A failure is retried by the timer.
    const syncQueue = () => void replayRevocations().catch(() => undefined);
    syncQueue();
    const retryTimer = setInterval(syncQueue, RETRY_INTERVAL_MS);
    return () => clearInterval(retryTimer);
  }, [isOnline]);
}
