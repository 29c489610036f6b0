import { useTranslation } from 'react-i18next';
import { Notice } from '..';

/** Tells the author that others cannot see their content. */
export function HiddenNotice() {
  const { t } = useTranslation('moderation');
  return <Notice tone="care" icon="eye-off-outline" message={t('hiddenNotice')} />;
}
