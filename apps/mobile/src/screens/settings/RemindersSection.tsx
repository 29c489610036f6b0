import type { User } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { LinkRow, OptionRow, RowGroup, SwitchRow } from '../../components';
import { useNotificationPermission } from '../../hooks/queries/reminders';
import { useFormatters } from '../../hooks/useFormatters';
import { useUserPreferences } from '../../hooks/useUserPreferences';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

export function RemindersSection({ user }: { user: User }) {
  const { t } = useTranslation(['reminders', 'common']);
  const { formatTime } = useFormatters();
  const { preferences, savePreferences } = useUserPreferences(user);
  const { permission, requestPermission } = useNotificationPermission();
  const isEnabled = preferences.remindersEnabled;
  const lacksPermission = isEnabled && (permission === 'requestable' || permission === 'denied');

  function setRemindersEnabled(remindersEnabled: boolean) {
    savePreferences({ remindersEnabled });
    if (remindersEnabled && permission === 'requestable') requestPermission();
  }

  return (
    <RowGroup icon="notifications-outline" title={t('title')}>
      <SwitchRow
        label={t('settings.enabled')}
        hint={lacksPermission ? t('settings.inAppOnly') : t('hint')}
        value={isEnabled}
        onChange={setRemindersEnabled}
      />
      {isEnabled && permission === 'requestable' && (
        <LinkRow label={t('settings.allow')} onPress={requestPermission} />
      )}
      {isEnabled && permission === 'denied' && (
        <LinkRow
          icon="open-outline"
          label={t('common:actions.openSettings')}
          onPress={() => Linking.openSettings()}
        />
      )}
      {isEnabled && (
        <OptionRow
          label={t('settings.hour')}
          options={HOURS.map((hour) => ({
            value: hour,
            label: formatTime(new Date(2000, 0, 1, hour)),
          }))}
          value={preferences.reminderHour}
          onChange={(reminderHour) => savePreferences({ reminderHour })}
        />
      )}
    </RowGroup>
  );
}
