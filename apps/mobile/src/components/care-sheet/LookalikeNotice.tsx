import type { Species } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { Notice } from '..';

export function LookalikeNotice({ species }: { species?: Species }) {
  const { t } = useTranslation('care');

  return species?.hasToxicLookalike ? <Notice tone="danger" message={t('toxicLookalike')} /> : null;
}
