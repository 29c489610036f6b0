import type { LockedGarden, VisitedGarden } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { Button, Dialog } from '../../components';
import { useFollowGarden, useUnfollowGarden } from '../../hooks/queries/garden-pages';
import { useConfirmation } from '../../hooks/useConfirmation';

export function FollowButton({ garden }: { garden: VisitedGarden | LockedGarden }) {
  const { t } = useTranslation('gardenPage');
  const followGarden = useFollowGarden(garden.id);
  const unfollowGarden = useUnfollowGarden(garden.id);
  const confirmation = useConfirmation(() => unfollowGarden.mutate());
  const needsApproval = garden.visibility === 'followers';
  const isFollowing = garden.followState === 'following';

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
        onPress={isFollowing && needsApproval ? confirmation.open : unfollowGarden.mutate}
      />
      <Dialog
        {...confirmation.dialogProps}
        isDestructive
        title={garden.name}
        message={t('follow.stopWarning')}
        confirmLabel={t('follow.stop')}
      />
    </>
  );
}
