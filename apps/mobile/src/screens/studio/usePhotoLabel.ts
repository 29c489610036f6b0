import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { getCalendarDate } from '../../utils/dates';
import type { DraftPhoto } from '../../utils/local-photo';

export function usePhotoLabel() {
  const { t } = useTranslation('studio');
  const { formatDate } = useFormatters();

  return function getPhotoLabel({ takenAt }: DraftPhoto): string {
    if (!takenAt) return t('photos.undated');
    return t('photos.dated', { date: formatDate(getCalendarDate(new Date(takenAt))) });
  };
}
