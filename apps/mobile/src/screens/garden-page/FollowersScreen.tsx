import type { Follower } from '@plotling/contract';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Card,
  Dialog,
  EmptyState,
  Header,
  IconButton,
  Page,
  PagedList,
  Segments,
} from '../../components';
import { spotImages } from '../../constants/art';
import {
  useApproveFollower,
  useFollowers,
  useRemoveFollower,
} from '../../hooks/queries/garden-pages';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDisclosure } from '../../hooks/useDisclosure';
import type { FollowerState } from '../../services/garden-pages';
import { Byline } from '../community/Byline';
import { styles } from '../community/styles/Content.styles';

const FOLLOWER_STATES: FollowerState[] = ['following', 'requested'];

export function FollowersScreen({ route }: StaticScreenProps<{ followState: FollowerState }>) {
  const { t } = useTranslation('gardenPage');
  const navigation = useAppNavigation();
  const [state, setState] = useState(route.params.followState);
  const followersQuery = useFollowers(state);
  const title = t('followers.following.title');

  return (
    <Page isScrollable={false} header={<Header title={title} onBack={navigation.goBack} />}>
      <View style={styles.filterBar}>
        <Segments
          label={title}
          options={FOLLOWER_STATES.map((value) => ({
            value,
            label: t(`followers.${value}.title`),
          }))}
          value={state}
          onChange={setState}
        />
      </View>
      <PagedList
        key={state}
        query={followersQuery}
        keyExtractor={(follower) => follower.id}
        renderItem={({ item }) => (
          <Card style={styles.card}>
            <Byline content={{ author: item, createdAt: item.createdAt }}>
              {state === 'requested' ? (
                <RequestButtons follower={item} />
              ) : (
                <RemoveButton key={item.id} follower={item} />
              )}
            </Byline>
          </Card>
        )}
        emptyState={
          <EmptyState
            image={spotImages.envelope}
            title={t(`followers.${state}.emptyTitle`)}
            message={t(`followers.${state}.emptyMessage`)}
          />
        }
      />
    </Page>
  );
}

function RequestButtons({ follower }: { follower: Follower }) {
  const { t } = useTranslation('gardenPage');
  const approveFollower = useApproveFollower();
  const removeFollower = useRemoveFollower();
  const name = follower.displayName;

  return (
    <View style={styles.inline}>
      <IconButton
        icon="close"
        label={t('followers.decline', { name })}
        onPress={() => removeFollower.mutate(follower.id)}
      />
      <IconButton
        icon="checkmark"
        variant="filled"
        label={t('followers.approve', { name })}
        onPress={() => approveFollower.mutate(follower.id)}
      />
    </View>
  );
}

function RemoveButton({ follower }: { follower: Follower }) {
  const { t } = useTranslation('gardenPage');
  const removeFollower = useRemoveFollower();
  const dialog = useDisclosure();

  function confirmRemoval() {
    dialog.close();
    removeFollower.mutate(follower.id);
  }

  return (
    <>
      <IconButton
        icon="person-remove-outline"
        color="secondary"
        label={t('followers.remove')}
        onPress={dialog.open}
      />
      <Dialog
        isVisible={dialog.isOpen}
        isDestructive
        title={follower.displayName}
        message={t('followers.removeMessage')}
        confirmLabel={t('followers.remove')}
        onConfirm={confirmRemoval}
        onCancel={dialog.close}
      />
    </>
  );
}
