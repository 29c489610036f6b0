import type { NearbyListing } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { getCalendarDate } from '../../utils/dates';
import { getListingStatus } from './listing-appearance';

/** Undefined for a listing that is not open, or whose start time ends it before its expiry. */
export function useExpiryText(listing: NearbyListing): string | undefined {
  const { t } = useTranslation('nearby');
  const { formatDayAndMonth } = useFormatters();
  if (getListingStatus(listing) !== 'open' || listing.startsAt !== null) return undefined;

  return t('listedUntil', {
    date: formatDayAndMonth(getCalendarDate(new Date(listing.expiresAt))),
  });
}
