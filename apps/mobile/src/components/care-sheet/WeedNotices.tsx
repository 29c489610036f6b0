import type { Species } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { Notice } from '..';

export function WeedNotices({ species }: { species: Species }) {
  const { t } = useTranslation('care');

  return (
    <>
      {species.isInvasive && <Notice tone="care" message={t('invasive')} />}
      {species.isWeed && <Notice tone="neutral" icon="information-circle" message={t('weed')} />}
    </>
  );
}
