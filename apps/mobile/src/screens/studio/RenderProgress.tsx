import type { Reel } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { AppText, EmptyState, ProgressBar } from '../../components';
import { spotImages } from '../../constants/art';
import { useFormatters } from '../../hooks/useFormatters';

export function RenderProgress({ reel }: { reel: Reel }) {
  const { t } = useTranslation('studio');
  const { formatPercent } = useFormatters();
  const title = t(`states.${reel.state}`);
  const progress = reel.percent / 100;

  return (
    <EmptyState image={spotImages.clapperboard} title={title} message={t('progressHint')}>
      <ProgressBar label={title} progress={progress} />
      <AppText variant="display" color="primary" isCentered>
        {formatPercent(progress)}
      </AppText>
    </EmptyState>
  );
}
