import type { Reminder } from '@plotling/contract';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Card, ListItem, QueryView, Skeleton, Sprite } from '../../components';
import { spotImages } from '../../constants/art';
import { useDueReminders } from '../../hooks/queries/reminders';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../hooks/useFormatters';
import { usePreferencesStore } from '../../stores/preferences-store';

export function ReminderSection() {
  const { t } = useTranslation('reminders');
  const remindersQuery = useDueReminders();
  const newestRemindAt = remindersQuery.data?.[0]?.remindAt;
  const markRemindersRead = usePreferencesStore((state) => state.markRemindersRead);

  useEffect(() => {
    if (newestRemindAt) markRemindersRead(newestRemindAt);
  }, [markRemindersRead, newestRemindAt]);

  return (
    <>
      <AppText role="heading" variant="heading" color="primary">
        {t('title')}
      </AppText>
      <QueryView query={remindersQuery} skeleton={<Skeleton rowCount={1} />}>
        {(reminders) => <ReminderList reminders={reminders} />}
      </QueryView>
    </>
  );
}

function ReminderList({ reminders }: { reminders: Reminder[] }) {
  const { t } = useTranslation('reminders');
  const navigation = useAppNavigation();
  const { formatDayAndTime } = useFormatters();

  if (reminders.length === 0) {
    return (
      <Card>
        <AppText color="secondary">{t('empty')}</AppText>
      </Card>
    );
  }

  return reminders.map(({ id, kind, taskTitle, remindAt }) => (
    <ListItem
      key={id}
      leading={
        <Sprite source={kind === 'digest' ? spotImages.wateringCan : spotImages.bell} size={48} />
      }
      title={taskTitle ?? t('digestTitle')}
      subtitle={formatDayAndTime(new Date(remindAt))}
      onPress={() => navigation.popTo('Dock', { screen: 'Agenda', params: { view: 'list' } })}
    />
  ));
}
