import { useTranslation } from 'react-i18next';
import { EmptyState } from '..';
import { spotImages } from '../../constants/art';

export function EmptyThread() {
  const { t } = useTranslation('community');
  return (
    <EmptyState
      image={spotImages.speech}
      title={t('comments.emptyTitle')}
      message={t('comments.emptyMessage')}
    />
  );
}
