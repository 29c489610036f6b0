import type { ForumCategory } from '@plotling/contract';
import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import type { CommunitySegmentName } from '../../registries/community-segments';

export type CommunityParams =
  { segment: CommunitySegmentName; forumCategory?: ForumCategory } | undefined;

type ParamList = { Community: CommunityParams };

/** The Community tab's route params, which a segment's content and its header action share. */
export function useCommunityParams() {
  const { params } = useRoute<RouteProp<ParamList>>();
  const { setParams } = useNavigation<NavigationProp<ParamList>>();
  return {
    segment: params?.segment ?? 'following',
    forumCategory: params?.forumCategory,
    setParams,
  };
}
