import { useIsRestoring } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useHolidayRoundSync } from './hooks/queries/holiday';
import { useNotificationPermission, useUpcomingReminders } from './hooks/queries/reminders';
import { useUser } from './hooks/queries/user';
import { useCompletionSync } from './offline/useCompletionSync';
import { useDeviceServices } from './hooks/useDeviceServices';
import { scheduleReminders } from './services/reminders';
import { useIsSignedIn } from './stores/session-store';
import { useTimeZoneSync } from './hooks/useTimeZoneSync';

/** Syncs the completion queue and the reminders. It has no children, so no screen re-renders. */
export function AgendaSync() {
  const { notifications } = useDeviceServices();
  const isSignedIn = useIsSignedIn();
  const isRestoringCache = useIsRestoring();
  const { data: user } = useUser();

  useEffect(() => {
    if (!isSignedIn) scheduleReminders(notifications, []).catch(console.error);
  }, [isSignedIn, notifications]);

  return isSignedIn && !isRestoringCache && user?.gardenId ? <GardenSync userId={user.id} /> : null;
}

function GardenSync({ userId }: { userId: string }) {
  const { notifications } = useDeviceServices();
  const { language } = useTranslation().i18n;
  const { permission } = useNotificationPermission();
  const { data: reminders } = useUpcomingReminders();
  useTimeZoneSync();
  useCompletionSync(userId);
  useHolidayRoundSync();

  useEffect(() => {
    if (reminders && permission) scheduleReminders(notifications, reminders).catch(console.error);
  }, [language, notifications, permission, reminders]);

  return null;
}
