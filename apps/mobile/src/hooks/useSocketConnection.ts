import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { socketClient } from '../services/socket-client';
import { useSessionStore } from '../stores/session-store';
import { userKeys } from './queries/user';
import { useDeviceServices } from './useDeviceServices';
import { useIsOnline } from './useIsOnline';
import { useSocketEvents } from './useSocketEvents';

/** Keeps the socket connected while the app is signed in, online and in the foreground. */
export function useSocketConnection(): void {
  const queryClient = useQueryClient();
  const { apiUrl } = useDeviceServices();
  const token = useSessionStore((state) => state.token);
  const isOnline = useIsOnline();
  const isForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());

  useSocketEvents(null, (event) => {
    if (event.type === 'accessChanged') void queryClient.invalidateQueries();
  });

  useEffect(() => {
    if (!token || !isOnline || !isForeground) return;
    socketClient.connect({
      apiUrl,
      token,
      onResync: () => queryClient.invalidateQueries(),
      // The 401 of this request signs out.
      onUnauthorized: () => queryClient.invalidateQueries({ queryKey: userKeys.current }),
    });
    return () => socketClient.disconnect();
  }, [apiUrl, isForeground, isOnline, queryClient, token]);
}
