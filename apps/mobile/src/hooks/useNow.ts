import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

const REFRESH_INTERVAL_MS = 60_000;

/** The current time in milliseconds, updated once a minute and when the app resumes. */
export function useNow(): number {
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  useEffect(() => focusManager.subscribe(() => setNowMs(Date.now())), []);

  return nowMs;
}
