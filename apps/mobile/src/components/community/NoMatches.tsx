import { useTranslation } from 'react-i18next';
import { EmptyState } from '..';
import { spotImages } from '../../constants/art';

export function NoMatches() {
  const { t } = useTranslation('community');
  return (
    <EmptyState
      image={spotImages.magnifier}
      title={t('noMatches.title')}
      message={t('noMatches.message')}
    />
  );
}
