import type { ListingEvent } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../useFormatters';

export function useListingEventText() {
  const { t } = useTranslation(['nearby', 'moderation']);
  const { formatDayAndTime } = useFormatters();

  return function describeListingEvent(event: ListingEvent): string {
    switch (event.type) {
      case 'rescheduled':
        return t('events.rescheduled', { date: formatDayAndTime(new Date(event.startsAt)) });
      case 'relocated':
      case 'open':
        return t(`events.${event.type}`);
      case 'taken':
      case 'closed':
        return t(`statuses.${event.type}`);
      case 'deleted':
        return t('moderation:queue.deleted');
    }
  };
}
