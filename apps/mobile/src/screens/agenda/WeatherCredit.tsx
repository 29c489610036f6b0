import { useTranslation } from 'react-i18next';
import { AppText } from '../../components';

/** The weather data's licence requires this beside the data. */
export function WeatherCredit() {
  const { t } = useTranslation('agenda');
  return (
    <AppText variant="label" color="secondary" isCentered>
      {t('weatherCredit')}
    </AppText>
  );
}
