import type { Home } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { TemplateRow } from './TemplateRow';

export function RecapOfferCard({ home: { recapOffer } }: { home: Home }) {
  const { t } = useTranslation('studio');
  if (!recapOffer) return null;

  return <TemplateRow template="weekly" hint={t('recapOffer', { count: recapOffer.photoCount })} />;
}
