import type { Reel } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Notice } from '../../components';
import { spotImages } from '../../constants/art';
import { useRetryReel } from '../../hooks/queries/reels';

/** Fills the page, or is a notice above the video of an earlier render. */
export function RenderFailure({ reel }: { reel: Reel }) {
  const { t } = useTranslation(['studio', 'common']);
  const retryReel = useRetryReel(reel.id);
  if (!reel.failureCode) return null;

  const message = t(`failures.${reel.failureCode}`);
  const retryButton = (
    <Button
      icon="refresh"
      label={t('common:actions.retry')}
      isLoading={retryReel.isPending}
      onPress={retryReel.mutate}
    />
  );

  return reel.video ? (
    <Notice tone="danger" title={t('moodFailed')} message={message}>
      {retryButton}
    </Notice>
  ) : (
    <EmptyState image={spotImages.error} title={t('states.failed')} message={message}>
      {retryButton}
    </EmptyState>
  );
}
