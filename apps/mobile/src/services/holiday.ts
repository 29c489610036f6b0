import type { HolidayDates, HolidayLinkStatus } from '@plotling/contract';
import { callApi } from './call-api';

export function fetchHolidayLinkStatus(): Promise<HolidayLinkStatus> {
  return callApi('GET /holiday-link');
}

export function saveHolidayLink(dates: HolidayDates): Promise<HolidayLinkStatus> {
  return callApi('PUT /holiday-link', { body: dates });
}

export async function revokeHolidayLink(): Promise<void> {
  await callApi('DELETE /holiday-link');
}
