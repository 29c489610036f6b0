import { useTranslation } from 'react-i18next';
import { useUnitFormatters } from '../../hooks/useUnitFormatters';

/** Positions are rounded to about 1 km, so a smaller distance is not known. */
const MIN_DISTANCE_KM = 1;

export function useDistanceText(distanceKm: number): string {
  const { t } = useTranslation('nearby');
  const { formatDistance } = useUnitFormatters();

  return distanceKm < MIN_DISTANCE_KM
    ? t('closeBy')
    : t('away', { distance: formatDistance(distanceKm) });
}
