import { addDays } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { styles } from './styles/DayHeading.styles';

export function DayHeading({ date, today }: { date: string; today: string }) {
  const { t } = useTranslation('agenda');
  const { formatWeekday, formatDayAndMonth } = useFormatters();
  const relativeNames = { [today]: t('today'), [addDays(today, 1)]: t('tomorrow') };

  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="heading" color="primary">
        {relativeNames[date] ?? formatWeekday(date)}
      </AppText>
      <AppText variant="caption" color="secondary">
        {formatDayAndMonth(date)}
      </AppText>
    </View>
  );
}
