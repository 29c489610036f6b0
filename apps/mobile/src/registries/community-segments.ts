import type { ComponentType } from 'react';
import type { TranslationKey } from '../locales/i18n';
import { NewTopicButton, TopicList } from '../screens/forum/TopicList';
import { FollowingFeed, NewPostButton } from '../screens/posts/FollowingFeed';

export type CommunitySegmentName = 'following' | 'forum';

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
};
