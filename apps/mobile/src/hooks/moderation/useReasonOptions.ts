import { REPORT_REASONS } from '@plotling/contract';
import { useTranslation } from 'react-i18next';

export function useReasonOptions() {
  const { t } = useTranslation('moderation');
  return REPORT_REASONS.map((value) => ({ value, label: t(`reasons.${value}`) }));
}
