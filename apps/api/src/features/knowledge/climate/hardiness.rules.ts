import type { CareSheet } from '@plotling/contract';
import { getColdPeriod, type Winter } from './frost-dates.rules';

/** Whether the plant lives through nine winters in ten, outdoors and unprotected. */
export function isWinterHardy(sheet: CareSheet, winter: Winter | null): boolean {
  if (sheet.overwintering === 'clear' || sheet.lifecycle === 'annual') return false;
  return !winter || getColdPeriod(winter, sheet.minTempC) === null;
}
