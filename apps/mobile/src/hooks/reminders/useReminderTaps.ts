import { useEffect } from 'react';
import { useAppNavigation } from '../useAppNavigation';
import { useDeviceServices } from '../useDeviceServices';

/** Opens the agenda when a reminder notification is tapped. */
export function useReminderTaps(): void {
  const { notifications } = useDeviceServices();
  const navigation = useAppNavigation();

  useEffect(
    () =>
      notifications.subscribeToTaps(() =>
        navigation.popTo('Dock', { screen: 'Agenda', params: { view: 'list' } }),
      ),
    [navigation, notifications],
  );
}
