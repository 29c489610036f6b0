import { expect, test } from '@jest/globals';
import { advanceGardenDate, getCalendarDate, parseCalendarDate } from './dates';

const MELBOURNE = { today: '2027-01-10', utcOffsetMinutes: 660 };
const FETCHED_AT_MS = Date.parse('2027-01-10T12:00:00Z');

test.each([
  ["stays before the garden's midnight", '2027-01-10T12:59:00Z', '2027-01-10'],
  ["advances at the garden's midnight", '2027-01-10T13:00:00Z', '2027-01-11'],
  ['does not go back with the device clock', '2027-01-01T00:00:00Z', '2027-01-10'],
])('the garden date %s', (_description, now, expectedDate) => {
  expect(advanceGardenDate(MELBOURNE, FETCHED_AT_MS, Date.parse(now))).toBe(expectedDate);
});

test('a calendar date survives a round trip through Date', () => {
  expect(getCalendarDate(parseCalendarDate('2027-03-28'))).toBe('2027-03-28');
});
