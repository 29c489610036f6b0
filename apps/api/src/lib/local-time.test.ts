import { expect, test } from 'vitest';
import { getDateAndOffset } from './local-time';

test('the offset changes at the instant of a daylight saving change', () => {
  const offsets = ['2027-03-28T00:59:59.999Z', '2027-03-28T01:00:00.000Z'].map(
    (instant) => getDateAndOffset(new Date(instant), 'Europe/Berlin').utcOffsetMinutes,
  );

  expect(offsets).toEqual([60, 120]);
});
