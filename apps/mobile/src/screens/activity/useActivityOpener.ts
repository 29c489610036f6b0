import type { Activity, ActivityKind, ReportTargetType } from '@plotling/contract';
import { useAppNavigation } from '../../hooks/useAppNavigation';

/** Returns a function that opens the screen that an activity is about. */
export function useActivityOpener() {
  const navigation = useAppNavigation();

  return function openActivity({ kind, subjectId, details }: Activity): void {
    const openGarden = () => navigation.navigate('GardenPage', { gardenId: subjectId });
    const openPost = () => navigation.navigate('Post', { postId: subjectId });
    const openTopic = () => navigation.navigate('Topic', { topicId: subjectId });
    const openRules = () => navigation.navigate('CommunityRules');

    const openersByTargetType: Partial<Record<ReportTargetType, () => void>> = {
      garden: openGarden,
      post: openPost,
      topic: openTopic,
      listing: () => navigation.navigate('Listing', { listingId: subjectId }),
    };
    const openModeratedContent =
      (details.targetType && openersByTargetType[details.targetType]) ?? openRules;

    const openersByKind: Record<ActivityKind, () => void> = {
      follow: () => navigation.navigate('Followers', { followState: 'following' }),
      followRequest: () => navigation.navigate('Followers', { followState: 'requested' }),
      followApproved: openGarden,
      gardenComment: () =>
        navigation.navigate('GardenPage', { gardenId: subjectId, segment: 'comments' }),
      postComment: openPost,
      reply: openTopic,
      message: () => navigation.navigate('Thread', { threadId: subjectId }),
      contentHidden: openModeratedContent,
      contentRestored: openModeratedContent,
    };
    openersByKind[kind]();
  };
}
