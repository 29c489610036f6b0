import { useTranslation } from 'react-i18next';
import { AppText } from '..';
import { useAgendaOverview } from '../../hooks/queries/agenda';

/** The weather data's licence requires this beside the data. */
export function WeatherCredit() {
  const { t } = useTranslation('agenda');
  const { data: overview } = useAgendaOverview();
  if (!overview?.forecast.length) return null;

  return (
    <AppText variant="label" color="secondary" isCentered>
      {t('weatherCredit')}
    </AppText>
  );
}
