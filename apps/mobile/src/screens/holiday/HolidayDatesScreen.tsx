import { addDays, getLaterDate, MAX_HOLIDAY_DAYS, type HolidayDates } from '@plotling/contract';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, DateField, Header, Notice, Page } from '../../components';
import { useSaveHolidayLink } from '../../hooks/queries/holiday';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useGardenToday } from '../../hooks/useGardenToday';

const INITIAL_LENGTH_DAYS = 7;

export function HolidayDatesScreen({ route }: StaticScreenProps<{ savedDates?: HolidayDates }>) {
  const { savedDates } = route.params;
  const { t } = useTranslation(['holiday', 'common']);
  const navigation = useAppNavigation();
  const today = useGardenToday();
  const saveLink = useSaveHolidayLink();
  const [startsOn, setStartsOn] = useState(savedDates?.startsOn ?? today);
  const [chosenEndDate, setChosenEndDate] = useState(savedDates?.endsOn);

  const maxEndDate = addDays(startsOn, MAX_HOLIDAY_DAYS - 1);
  const isEndDateValid =
    chosenEndDate !== undefined && chosenEndDate >= startsOn && chosenEndDate <= maxEndDate;
  const endsOn = isEndDateValid ? chosenEndDate : addDays(startsOn, INITIAL_LENGTH_DAYS - 1);

  function saveDates() {
    saveLink.mutate({ startsOn, endsOn }, { onSuccess: () => navigation.goBack() });
  }

  return (
    <Page
      header={<Header title={t('dates.title')} onBack={navigation.goBack} />}
      footer={
        <Button
          label={savedDates ? t('common:actions.save') : t('create')}
          isLoading={saveLink.isPending}
          onPress={saveDates}
        />
      }
    >
      <DateField
        label={t('dates.first')}
        value={startsOn}
        initialDate={startsOn}
        minDate={today}
        onChange={setStartsOn}
      />
      <DateField
        label={t('dates.last')}
        hint={t('expiry')}
        value={endsOn}
        initialDate={endsOn}
        minDate={getLaterDate(startsOn, today)}
        maxDate={maxEndDate}
        onChange={setChosenEndDate}
      />
      <Notice tone="leaf" icon="lock-closed-outline" message={t('privacy')} />
    </Page>
  );
}
