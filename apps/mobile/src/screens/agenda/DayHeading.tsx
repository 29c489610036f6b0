import { addDays, type Task } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Sprite } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { CompleteAllButton } from './CompleteAllButton';
import { styles } from './styles/Heading.styles';
import { useForecastSummaries } from './useForecastSummaries';

export function DayHeading({ date, tasks, today }: { date: string; tasks: Task[]; today: string }) {
  const { t } = useTranslation('agenda');
  const { formatWeekday, formatDayAndMonth } = useFormatters();
  const forecast = useForecastSummaries().summarizeForecast(date);
  const relativeNames = { [today]: t('today'), [addDays(today, 1)]: t('tomorrow') };
  const name = relativeNames[date] ?? formatWeekday(date);

  return (
    <View style={styles.day}>
      <View style={styles.heading}>
        <View style={styles.title}>
          <AppText role="heading" variant="heading" color="primary">
            {name}
          </AppText>
          <AppText variant="caption" color="secondary">
            {formatDayAndMonth(date)}
          </AppText>
        </View>
        <CompleteAllButton groupName={name} date={date} tasks={tasks} today={today} />
      </View>
      {forecast && (
        <View style={styles.forecast}>
          <Sprite source={forecast.image} size={18} />
          <AppText variant="caption" color="secondary" style={styles.text}>
            {forecast.text}
          </AppText>
        </View>
      )}
    </View>
  );
}
