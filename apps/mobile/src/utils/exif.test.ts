import { expect, test } from '@jest/globals';
import { readCaptureTime } from './exif';

const NOW = new Date('2027-06-10T12:00:00Z');

test('applies the offset tag', () => {
  const exif = { DateTimeOriginal: '2026:08:01 09:30:00', OffsetTimeOriginal: '+10:00' };

  expect(readCaptureTime(exif, NOW)).toBe('2026-07-31T23:30:00.000Z');
});

test("uses the device's time zone without an offset tag", () => {
  const exif = { DateTimeOriginal: '2026:08:01 09:30:00' };

  expect(readCaptureTime(exif, NOW)).toBe(new Date(2026, 7, 1, 9, 30).toISOString());
});

test.each([undefined, '', '0000:00:00 00:00:00', '1800:01:01 10:00:00', '2031:01:01 10:00:00'])(
  'ignores DateTimeOriginal %p',
  (DateTimeOriginal) => {
    expect(readCaptureTime({ DateTimeOriginal }, NOW)).toBeUndefined();
  },
);
