import { useTranslation } from 'react-i18next';
import { useFormatters } from '../useFormatters';
import { formatConfidence } from '../../utils/confidence';

export function useConfidenceLabel() {
  const { t } = useTranslation('scan');
  const { formatPercent } = useFormatters();

  return function getConfidenceLabel(confidence: number): string {
    return t('confidence', { percent: formatConfidence(confidence, formatPercent) });
  };
}
