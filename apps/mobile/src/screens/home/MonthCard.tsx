import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button, Card } from '../../components';
import { styles } from '../../components/home/styles/TodayCard.styles';
import { MonthJobList } from '../../components/seasonal-care/MonthJobList';
import { useMonthJobs } from '../../hooks/queries/seasonal-care';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useGardenToday } from '../../hooks/useGardenToday';
import { getMonthStart } from '../../utils/calendar-month';

const PREVIEW_JOB_COUNT = 5;

export function MonthCard() {
  const { t } = useTranslation('agenda');
  const navigation = useAppNavigation();
  const today = useGardenToday();
  const { data: month } = useMonthJobs();
  if (!month?.jobs.length || month.startsOn !== getMonthStart(today)) return null;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="heading">
          {t('month.title')}
        </AppText>
      </View>
      <MonthJobList jobs={month.jobs.slice(0, PREVIEW_JOB_COUNT)} />
      {month.jobs.length > PREVIEW_JOB_COUNT && (
        <Button
          variant="plain"
          label={t('month.showAll')}
          onPress={() =>
            navigation.navigate('Dock', { screen: 'Agenda', params: { view: 'month' } })
          }
        />
      )}
    </Card>
  );
}
