import { beforeAll, expect, test } from '@jest/globals';
import { renderHook } from '@testing-library/react-native';
import { useFormatters } from '../hooks/useFormatters';
import { activateLanguage, i18n } from './i18n';

beforeAll(() => activateLanguage('pt'));

test('Portuguese uses the plural for 0', () => {
  expect(i18n.t('agenda:overdue', { count: 0 })).toBe('0 dias de atraso');
});

test('Portuguese groups digits as in Portugal', () => {
  const { formatNumber } = renderHook(useFormatters).result.current;

  expect(formatNumber(12_000)).toBe('12\u00A0000');
});
