import { useTranslation } from 'react-i18next';
import { spotImages } from '../constants/art';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { getErrorCode, isUnavailableError } from '../services/api-error';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): void }) {
  const { t } = useTranslation(['common', 'errors']);
  const message = t(`errors:${getErrorCode(error)}`);
  useAnnouncement(message);

  if (isUnavailableError(error)) return <EmptyState image={spotImages.signpost} title={message} />;
  return (
    <EmptyState image={spotImages.error} title={t('loadFailed')} message={message}>
      <Button variant="outline" icon="refresh" label={t('actions.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
