import type { ComponentType } from 'react';
import type { TranslationKey } from '../locales/i18n';
import { NewTopicButton, TopicList } from '../screens/forum/TopicList';
import { NearbyList } from '../screens/nearby/NearbyList';
import { NewListingButton } from '../screens/nearby/NewListingButton';
import { FollowingFeed, NewPostButton } from '../screens/posts/FollowingFeed';

export type CommunitySegmentName = 'following' | 'forum' | 'nearby';

interface CommunitySegment {
  labelKey: TranslationKey;
  /** Fills the page below the segments, and scrolls by itself. */
  Content: ComponentType;
  /** One `IconButton` for the header. */
  HeaderAction?: ComponentType;
}

/** The segments of the Community tab, from left to right. */
export const COMMUNITY_SEGMENTS: Record<CommunitySegmentName, CommunitySegment> = {
  following: {
    labelKey: 'community:feed.title',
    Content: FollowingFeed,
    HeaderAction: NewPostButton,
  },
  forum: { labelKey: 'forum:title', Content: TopicList, HeaderAction: NewTopicButton },
  nearby: { labelKey: 'nearby:title', Content: NearbyList, HeaderAction: NewListingButton },
};
