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

test.each([
  ['lt', 'one'],
  ['lv', 'one'],
  ['mt', 'other'],
  ['ro', 'few'],
])('the plural polyfill puts 1001 in %s into the category %s', (language, category) => {
  expect(Intl.PluralRules.polyfilled).toBe(true);
  expect(new Intl.PluralRules(language).select(1001)).toBe(category);
});

test('English plurals work without Intl.Locale, which Hermes lacks', async () => {
  const { Locale } = Intl;
  delete Intl.Locale;
  await activateLanguage('en');

  const units = [1, 2].map((count) => i18n.t('plants:form.intervalUnit', { count }));
  Intl.Locale = Locale;

  expect(units).toEqual(['day', 'days']);
});
