import type { Species } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { Notice } from '..';

/** Says that a species without a care sheet follows its genus's. */
export function GenusNotice({ species }: { species?: Species }) {
  const { t } = useTranslation('care');
  const genus = species?.fallbackGenus;
  if (!genus) return null;

  return (
    <Notice tone="neutral" icon="information-circle" message={t('genusFallback', { genus })} />
  );
}
