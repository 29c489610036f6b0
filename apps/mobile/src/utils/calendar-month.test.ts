import { expect, test } from '@jest/globals';
import { getMonthRange, getMonthStart, listMonthWeeks } from './calendar-month';

test('the month after 31 January is February', () => {
  expect(getMonthStart('2027-01-31', 1)).toBe('2027-02-01');
});

test('February of a leap year ends on the 29th', () => {
  expect(getMonthRange('2028-02-10')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
});

test('a month that starts on a Sunday starts in the last column', () => {
  expect(listMonthWeeks('2027-08-15')[0].indexOf('2027-08-01')).toBe(6);
});

test('a month that ends on a Monday has a week for that day', () => {
  expect(listMonthWeeks('2027-05-15').at(-1)[0]).toBe('2027-05-31');
});
