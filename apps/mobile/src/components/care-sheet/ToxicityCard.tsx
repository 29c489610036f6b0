import type { Species } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { AppText, Card } from '..';
import { ToxicityGrid } from './ToxicityGrid';

export function ToxicityCard({ species }: { species?: Species }) {
  const { t } = useTranslation('care');

  return (
    <Card title={t('toxicity.title')}>
      <ToxicityGrid species={species} />
      <AppText variant="caption" color="secondary">
        {t('toxicity.advice')}
      </AppText>
    </Card>
  );
}
