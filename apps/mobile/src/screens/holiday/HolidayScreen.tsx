import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Header, Page, QueryView } from '../../components';
import { spotImages } from '../../constants/art';
import { useHolidayLinkStatus } from '../../hooks/queries/holiday';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { HolidayLinkCards } from './HolidayLinkCards';
import { CompletedTasksCard } from './CompletedTasksCard';

export function HolidayScreen() {
  const { t } = useTranslation('holiday');
  const navigation = useAppNavigation();
  const query = useHolidayLinkStatus();

  return (
    <Page header={<Header title={t('title')} onBack={navigation.goBack} />}>
      <QueryView query={query}>
        {({ link, endedHoliday }) =>
          link ? (
            <HolidayLinkCards link={link} />
          ) : (
            <>
              {endedHoliday && endedHoliday.completedTasks.length > 0 && (
                <CompletedTasksCard tasks={endedHoliday.completedTasks} />
              )}
              <EmptyState
                image={spotImages.wateringCan}
                title={t('empty.title')}
                message={t('empty.message')}
              >
                <Button
                  icon="calendar-outline"
                  label={t('dates.choose')}
                  onPress={() => navigation.navigate('HolidayDates', {})}
                />
              </EmptyState>
            </>
          )
        }
      </QueryView>
    </Page>
  );
}
