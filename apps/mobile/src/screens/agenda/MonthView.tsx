import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, EmptyState, QueryList } from '../../components';
import { MonthJobList } from '../../components/seasonal-care/MonthJobList';
import { spotImages } from '../../constants/art';
import { useMonthJobs } from '../../hooks/queries/seasonal-care';
import { useFormatters } from '../../hooks/useFormatters';
import { styles } from './styles/AgendaScreen.styles';

export function MonthView() {
  const { t } = useTranslation('agenda');
  const { formatMonthAndYear } = useFormatters();
  const monthQuery = useMonthJobs();
  const { startsOn, jobs = [] } = monthQuery.data ?? {};

  return (
    <QueryList
      query={monthQuery}
      items={jobs}
      keyExtractor={(job) => job.guideId}
      renderItem={({ item: job }) => (
        <View style={styles.row}>
          <MonthJobList jobs={[job]} />
        </View>
      )}
      ListHeaderComponent={
        startsOn && jobs.length > 0 ? (
          <AppText role="heading" variant="heading" style={styles.monthHeading}>
            {formatMonthAndYear(startsOn)}
          </AppText>
        ) : undefined
      }
      emptyState={
        <EmptyState
          image={spotImages.calendar}
          title={t('empty.title')}
          message={t('empty.message')}
        />
      }
    />
  );
}
