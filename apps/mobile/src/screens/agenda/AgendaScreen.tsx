import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Header, IconButton, Page, Segments } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useGardenToday } from '../../hooks/useGardenToday';
import { CalendarView } from './CalendarView';
import { MonthView } from './MonthView';
import { styles } from './styles/AgendaScreen.styles';
import { UpcomingView } from './UpcomingView';

const VIEWS = ['list', 'calendar', 'month'] as const;

export type AgendaView = (typeof VIEWS)[number];

/** `date` is the calendar's selected date, today by default. */
type AgendaParams = { view: AgendaView; date?: string } | undefined;

/** The view is state, since the dock navigates here without params. New params replace it. */
export function AgendaScreen({ route }: StaticScreenProps<AgendaParams>) {
  const { t } = useTranslation('agenda');
  const navigation = useAppNavigation();
  const today = useGardenToday();
  const [view, setView] = useState<AgendaView>('list');
  const [calendarDate, setCalendarDate] = useState<string>();
  const [appliedParams, setAppliedParams] = useState<AgendaParams>();
  if (route.params && route.params !== appliedParams) {
    setAppliedParams(route.params);
    setView(route.params.view);
    setCalendarDate(route.params.date);
  }
  const selectedDate = view === 'calendar' && calendarDate ? calendarDate : today;

  const addButton = (
    <IconButton
      variant="filled"
      icon="add"
      label={t('form.title')}
      onPress={() => navigation.navigate('NewTask', { date: selectedDate, view })}
    />
  );

  return (
    <Page header={<Header title={t('title')} action={addButton} />} isScrollable={false}>
      <View style={styles.views}>
        <Segments
          label={t('title')}
          options={VIEWS.map((value) => ({
            value,
            label: t(value === 'month' ? 'month.title' : `views.${value}`),
          }))}
          value={view}
          onChange={setView}
        />
      </View>
      {view === 'list' && <UpcomingView today={today} />}
      {view === 'month' && <MonthView />}
      {view === 'calendar' && (
        <CalendarView today={today} selectedDate={selectedDate} onSelect={setCalendarDate} />
      )}
    </Page>
  );
}
