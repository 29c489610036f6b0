import type { Home } from '@plotling/contract';
import type { ComponentType } from 'react';
import { MonthCard } from '../screens/home/MonthCard';
import { TodayCard } from '../screens/home/TodayCard';
import { FeedCard } from '../screens/posts/FeedCard';
import { RecapOfferCard } from '../screens/studio/RecapOfferCard';

/** The cards below the meadow, from top to bottom. */
export const HOME_CARDS: Record<string, ComponentType<{ home: Home }>> = {
  today: TodayCard,
  month: MonthCard,
  recapOffer: RecapOfferCard,
  feed: FeedCard,
};
