import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import type { DraftPhoto } from '../../utils/local-photo';

export function usePhotoLabel() {
  const { t } = useTranslation('studio');
  const { formatDayAndTime } = useFormatters();

  return function getPhotoLabel({ takenAt }: DraftPhoto): string {
    if (!takenAt) return t('photos.undated');
    return t('photos.dated', { date: formatDayAndTime(new Date(takenAt)) });
  };
}
