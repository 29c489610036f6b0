import { expect, jest, test } from '@jest/globals';
import { getLocales } from 'expo-localization';
import { createFormatters } from './formatters';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

function setPhoneLocale(localeTag) {
  const [languageCode, regionCode = null] = localeTag.split('-');
  getLocales.mockReturnValue([{ languageCode, regionCode }]);
}

test.each([
  ['en-GB', 'en-US', 'January 6, 2027'],
  ['en-GB', 'en-IE', '6 January 2027'],
  ['en-GB', 'en-GR', '6 January 2027'],
  ['en-GB', 'en', '6 January 2027'],
  ['en-GB', 'es-US', '6 January 2027'],
  ['de', 'de-AT', '6. Jänner 2027'],
  ['de', 'en-US', '6. Januar 2027'],
])('formats a date in %s on a phone set to %s as %s', (localeTag, phoneLocale, expectedDate) => {
  setPhoneLocale(phoneLocale);

  expect(createFormatters(localeTag).formatDate('2027-01-06')).toBe(expectedDate);
});

test('English uses the 24-hour clock on a German phone', () => {
  setPhoneLocale('de-DE');

  expect(createFormatters('en-GB').formatTime(new Date(2027, 0, 6, 18))).toBe('18:00');
});

test("a number does not follow the phone's region", () => {
  setPhoneLocale('en-DE');

  expect(createFormatters('en-GB').formatNumber(1.5)).toBe('1.5');
});

test('a Greek month without a day is in the nominative', () => {
  setPhoneLocale('el-GR');

  expect(createFormatters('el').formatMonth(3)).toBe('Μάρτιος');
});
