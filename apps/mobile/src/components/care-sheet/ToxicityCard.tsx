import type { Toxicity } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { AppText, Card } from '..';
import { ToxicityGrid } from './ToxicityGrid';

export function ToxicityCard({ toxicity }: { toxicity?: Toxicity }) {
  const { t } = useTranslation('care');
  const isToxic = Object.values(toxicity ?? {}).includes('toxic');

  return (
    <Card title={t('toxicity.title')}>
      <ToxicityGrid toxicity={toxicity} />
      {isToxic && (
        <AppText variant="caption" color="secondary">
          {t('toxicity.parts')}
        </AppText>
      )}
      <AppText variant="caption" color="secondary">
        {t('toxicity.advice')}
      </AppText>
    </Card>
  );
}
