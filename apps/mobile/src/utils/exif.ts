import { dateTimeSchema } from '@plotling/contract';

const EXIF_DATE_TIME = /^(\d{4}):(\d{2}):(\d{2}) (\d{2}:\d{2}:\d{2})/;
const EXIF_OFFSET = /^[+-]\d{2}:\d{2}$/;

/**
 * The capture time as an ISO string, or undefined when it is missing, invalid or after `now`.
 * Without an offset tag, the time is read in the device's time zone.
 */
export function readCaptureTime(exif: Record<string, unknown>, now: Date): string | undefined {
  const match = EXIF_DATE_TIME.exec(String(exif.DateTimeOriginal));
  if (!match) return undefined;

  const [, year, month, day, time] = match;
  const offset = EXIF_OFFSET.exec(String(exif.OffsetTimeOriginal))?.[0] ?? '';
  const capturedAt = new Date(`${year}-${month}-${day}T${time}${offset}`);
  if (Number.isNaN(capturedAt.getTime()) || capturedAt > now) return undefined;

  return dateTimeSchema.safeParse(capturedAt.toISOString()).data;
}
