import type { Follower } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, Dialog, IconButton } from '../../components';
import { useApproveFollower, useRemoveFollower } from '../../hooks/queries/garden-pages';
import { useConfirmation } from '../../hooks/useConfirmation';
import { Byline } from '../../components/community/Byline';
import { joinDetails } from '../../utils/details';
import { styles } from '../../components/community/styles/Content.styles';
import { BlockButton } from '../../components/moderation/BlockButton';

export function FollowerCard({ follower, isRequest }: { follower: Follower; isRequest: boolean }) {
  return (
    <Card style={styles.card}>
      <Byline content={{ author: follower, createdAt: follower.createdAt }}>
        {!isRequest && <RemoveButton follower={follower} />}
        <BlockButton user={follower} />
      </Byline>
      {isRequest && <RequestButtons followerId={follower.id} />}
    </Card>
  );
}

function RequestButtons({ followerId }: { followerId: string }) {
  const { t } = useTranslation('gardenPage');
  const approveFollower = useApproveFollower();
  const removeFollower = useRemoveFollower();

  return (
    <View style={styles.buttonRow}>
      <View style={styles.buttonCell}>
        <Button
          variant="outline"
          label={t('followers.decline')}
          isLoading={removeFollower.isPending}
          onPress={() => removeFollower.mutate(followerId)}
        />
      </View>
      <View style={styles.buttonCell}>
        <Button
          label={t('followers.approve')}
          isLoading={approveFollower.isPending}
          onPress={() => approveFollower.mutate(followerId)}
        />
      </View>
    </View>
  );
}

function RemoveButton({ follower }: { follower: Follower }) {
  const { t } = useTranslation('gardenPage');
  const removeFollower = useRemoveFollower();
  const confirmation = useConfirmation(() => removeFollower.mutate(follower.id));

  return (
    <>
      <IconButton
        icon="person-remove-outline"
        color="secondary"
        label={joinDetails(t('followers.remove'), follower.displayName)}
        onPress={confirmation.open}
      />
      <Dialog
        {...confirmation.dialogProps}
        isDestructive
        title={follower.displayName}
        message={t('followers.removeMessage')}
        confirmLabel={t('followers.remove')}
      />
    </>
  );
}
