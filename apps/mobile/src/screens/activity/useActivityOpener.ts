import type { Activity, ActivityKind, ReportTargetType } from '@plotling/contract';
import { useAppNavigation } from '../../hooks/useAppNavigation';

/** Returns a function that opens the screen that an activity is about. */
export function useActivityOpener() {
  const navigation = useAppNavigation();

  /** Opens the screen of a record, at the comment or reply `itemId`. */
  function openRecord(type: ReportTargetType | 'thread' | undefined, id: string, itemId?: string) {
    switch (type) {
      case 'garden':
        return navigation.navigate('GardenPage', {
          gardenId: id,
          segment: itemId ? 'comments' : 'posts',
          commentId: itemId,
        });
      case 'post':
        return navigation.navigate('Post', { postId: id, commentId: itemId });
      case 'topic':
        return navigation.navigate('Topic', { topicId: id, replyId: itemId });
      case 'listing':
        return navigation.navigate('Listing', { listingId: id });
      case 'thread':
        return navigation.navigate('Thread', { threadId: id });
      case 'profile':
        return navigation.navigate('DisplayName');
      default:
        return navigation.navigate('CommunityRules');
    }
  }

  return function openActivity({ kind, subjectId, sourceId, details }: Activity): void {
    const { parent, targetType, listingEvent } = details;
    const itemId = sourceId ?? undefined;
    const openGarden = () => openRecord('garden', subjectId);
    const openThread = () => openRecord('thread', subjectId);
    const openRules = () => navigation.navigate('CommunityRules');
    const openNearby = () =>
      navigation.popTo('Dock', { screen: 'Community', params: { segment: 'nearby' } });
    const openModeratedContent = () =>
      parent ? openRecord(parent.type, parent.id, subjectId) : openRecord(targetType, subjectId);

    const openersByKind: Record<ActivityKind, () => void> = {
      follow: () => navigation.navigate('Followers', { followState: 'following' }),
      followRequest: () => navigation.navigate('Followers', { followState: 'requested' }),
      followApproved: openGarden,
      gardenComment: () => openRecord('garden', subjectId, itemId),
      postComment: () => openRecord('post', subjectId, itemId),
      reply: () => openRecord('topic', subjectId, itemId),
      rating: openGarden,
      message: openThread,
      listingEvent: listingEvent?.type === 'deleted' ? openNearby : openThread,
      reviewRequested: () => navigation.navigate('Moderation'),
      suspended: openRules,
      reinstated: openRules,
      contentHeld: openModeratedContent,
      contentHidden: openModeratedContent,
      contentRestored: openModeratedContent,
    };
    openersByKind[kind]();
  };
}
