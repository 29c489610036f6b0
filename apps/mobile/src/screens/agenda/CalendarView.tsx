import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { Notice, QueryView, Skeleton } from '../../components';
import { buildDayRows, type AgendaRow } from '../../utils/agenda-rows';
import { AgendaList } from './AgendaList';
import { DayFooter } from './DayFooter';
import { MonthGrid, type DateSelectionProps } from './MonthGrid';
import { styles } from './styles/AgendaScreen.styles';
import { useCalendarMonth } from './useCalendarMonth';
import { WeatherCredit } from '../../components/agenda/WeatherCredit';

/** Where the pressed day's heading comes to rest, as a share of the list's height. */
const DAY_VIEW_POSITION = 0.35;

export function CalendarView(selection: DateSelectionProps) {
  const { t } = useTranslation('agenda');
  const { today, selectedDate } = selection;
  const { dayQuery, getDay, tasks, projectedPlantIds } = useCalendarMonth(selectedDate, today);
  const listRef = useRef<FlashListRef<AgendaRow>>(null);
  const [pressedDay, setPressedDay] = useState<{ date: string }>();

  // On a small phone the grid fills the screen. This repeats once the day's rows have loaded.
  useEffect(() => {
    if (pressedDay?.date !== selectedDate) return;
    void listRef.current?.scrollToIndex({
      index: 0,
      viewPosition: DAY_VIEW_POSITION,
      animated: true,
    });
  }, [dayQuery.isPending, pressedDay, selectedDate]);

  function showDay(date: string) {
    selection.onSelect(date);
    setPressedDay({ date });
  }

  return (
    <AgendaList
      ref={listRef}
      query={dayQuery}
      rows={buildDayRows(selectedDate, tasks)}
      today={today}
      header={
        <View style={styles.section}>
          <MonthGrid {...selection} getDay={getDay} onDayPress={showDay} />
          <WeatherCredit />
        </View>
      }
      footer={
        dayQuery.isPaused && !dayQuery.data ? (
          <Notice tone="neutral" icon="cloud-offline-outline" message={t('calendar.offline')} />
        ) : (
          <QueryView query={dayQuery} skeleton={<Skeleton rowCount={1} />}>
            {({ repeats }) => (
              <DayFooter
                repeats={repeats}
                hasTasks={tasks.length > 0}
                projectedPlantIds={projectedPlantIds}
              />
            )}
          </QueryView>
        )
      }
    />
  );
}
