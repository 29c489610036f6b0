import { useTranslation } from 'react-i18next';
import { spotImages } from '../constants/art';
import { EmptyState } from './EmptyState';

export function NeedsConnection() {
  const { t } = useTranslation();
  return (
    <EmptyState
      image={spotImages.offline}
      title={t('offline.title')}
      message={t('offline.message')}
    />
  );
}
