import type { LockedGarden, VisitedGarden } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { Button, Dialog } from '../../components';
import { useFollowGarden, useUnfollowGarden } from '../../hooks/queries/garden-pages';
import { useDisclosure } from '../../hooks/useDisclosure';

export function FollowButton({ garden }: { garden: VisitedGarden | LockedGarden }) {
  const { t } = useTranslation('gardenPage');
  const followGarden = useFollowGarden(garden.id);
  const unfollowGarden = useUnfollowGarden(garden.id);
  const dialog = useDisclosure();
  const needsApproval = garden.visibility === 'followers';
  const isFollowing = garden.followState === 'following';

  function stopFollowing() {
    dialog.close();
    unfollowGarden.mutate();
  }

  if (garden.followState === 'none') {
    return (
      <Button
        icon="person-add"
        label={needsApproval ? t('follow.request') : t('follow.start')}
        isLoading={followGarden.isPending}
        onPress={followGarden.mutate}
      />
    );
  }

  return (
    <>
      <Button
        variant="outline"
        label={isFollowing ? t('follow.stop') : t('follow.withdraw')}
        isLoading={unfollowGarden.isPending}
        onPress={isFollowing && needsApproval ? dialog.open : stopFollowing}
      />
      <Dialog
        isVisible={dialog.isOpen}
        isDestructive
        title={garden.name}
        message={t('follow.stopWarning')}
        confirmLabel={t('follow.stop')}
        onConfirm={stopFollowing}
        onCancel={dialog.close}
      />
    </>
  );
}
