import type { HolidayDates, HolidayLinkStatus } from '@plotling/contract';
import { apiClient } from './api-client';

export async function fetchHolidayLinkStatus(): Promise<HolidayLinkStatus> {
  return (await apiClient.get<HolidayLinkStatus>('/holiday-link')).data;
}

export async function saveHolidayLink(dates: HolidayDates): Promise<HolidayLinkStatus> {
  return (await apiClient.put<HolidayLinkStatus>('/holiday-link', dates)).data;
}

export async function revokeHolidayLink(): Promise<void> {
  await apiClient.delete('/holiday-link');
}
