import { fetchFeed } from '../../services/posts';
import { usePagedQuery } from '../usePagedQuery';

export const postKeys = { feed: ['posts', 'feed'] as const };

export function useFeed() {
  return usePagedQuery(postKeys.feed, fetchFeed);
}
