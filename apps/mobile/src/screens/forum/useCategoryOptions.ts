import { FORUM_CATEGORIES } from '@plotling/contract';
import { useTranslation } from 'react-i18next';

export function useCategoryOptions() {
  const { t } = useTranslation('forum');
  return FORUM_CATEGORIES.map((value) => ({ value, label: t(`categories.${value}`) }));
}
