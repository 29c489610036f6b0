import { useTranslation } from 'react-i18next';
import { spotImages } from '../constants/art';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { getErrorCode } from '../services/api-error';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): void }) {
  const { t } = useTranslation(['common', 'errors']);
  useAnnouncement(t('loadFailed'));

  return (
    <EmptyState
      image={spotImages.error}
      title={t('loadFailed')}
      message={t(`errors:${getErrorCode(error)}`)}
    >
      <Button variant="outline" icon="refresh" label={t('actions.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
