import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import { mapKeys } from '../../hooks/queries/map';
import { useSocketEvents } from '../../hooks/useSocketEvents';

const REFRESH_INTERVAL_MS = 30_000;
/** Events come from the whole world, so all that arrive within this time share one request. */
const EVENT_BATCH_MS = 2000;

/** Refetches the pins on focus, on an interval, and after socket events. */
export function usePinRefresh(): void {
  const queryClient = useQueryClient();
  const [hasPendingEvent, setHasPendingEvent] = useState(false);

  const refreshPins = useCallback(() => {
    setHasPendingEvent(false);
    if (focusManager.isFocused()) void queryClient.invalidateQueries({ queryKey: mapKeys.pins });
  }, [queryClient]);

  useFocusEffect(
    useCallback(() => {
      refreshPins();
      const timer = setInterval(refreshPins, REFRESH_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [refreshPins]),
  );

  useSocketEvents(useIsFocused() ? 'map' : null, (event) => {
    if (event.type === 'mapChanged') setHasPendingEvent(true);
  });

  useEffect(() => {
    if (!hasPendingEvent) return;
    const timer = setTimeout(refreshPins, EVENT_BATCH_MS);
    return () => clearTimeout(timer);
  }, [hasPendingEvent, refreshPins]);
}
