import { listWindowMonths, type MonthWindow, type ValueRange } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../useFormatters';

export function useRangeFormatters() {
  const { t } = useTranslation('care');
  const { formatMonth, formatNumber } = useFormatters();

  function formatRange({ min, max }: ValueRange, formatValue = formatNumber): string {
    return [...new Set([formatValue(min), formatValue(max)])].join(' – ');
  }

  function formatWindows(windows: MonthWindow[]): string {
    if (new Set(listWindowMonths(windows)).size === 12) return t('allYear');
    return windows
      .map(({ from, to }) => formatRange({ min: from, max: to }, formatMonth))
      .join(', ');
  }

  return { formatRange, formatWindows };
}
