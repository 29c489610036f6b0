import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState, Header, Page, PagedList, Segments } from '../../components';
import { spotImages } from '../../constants/art';
import { useFollowers } from '../../hooks/queries/garden-pages';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { FollowerState } from '../../services/garden-pages';
import { styles } from '../../components/community/styles/Content.styles';
import { FollowerCard } from './FollowerCard';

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
          <FollowerCard key={item.id} follower={item} isRequest={state === 'requested'} />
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
