import type { Garden } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button, Icon, ListItem, OfflineNotice, Tag, Touchable } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDeviceServices } from '../../hooks/useDeviceServices';
import { joinDetails } from '../../utils/details';
import { HiddenNotice } from '../../components/community/HiddenNotice';
import { AchievementsCard } from './AchievementsCard';
import { FollowButton } from './FollowButton';
import { GardenCover } from './GardenCover';
import { RatingCard } from './RatingCard';
import type { Showcase } from '../../utils/showcase';
import { StoryStrip } from './StoryStrip';
import { styles } from './styles/GardenShowcase.styles';
import type { Story } from './useStories';

/** Everything above the life feed. */
export function GardenOverview({ garden, stories }: { garden: Showcase; stories: Story[] }) {
  const { t } = useTranslation(['gardenPage', 'community']);
  const navigation = useAppNavigation();
  const { shareLink } = useDeviceServices();
  const { shareUrl } = garden;

  return (
    <>
      <GardenCover garden={garden} />
      <OfflineNotice />
      <View style={styles.introduction}>
        <AppText variant="captionStrong" color="secondary">
          {joinDetails(
            garden.ownerName,
            garden.townName,
            t('followerCount', { count: garden.followerCount }),
          )}
        </AppText>
        {garden.description !== '' && <AppText>{garden.description}</AppText>}
      </View>
      <View style={styles.row}>
        <View style={styles.mainAction}>
          {garden.access === 'owner' ? (
            <Button
              icon="add"
              label={t('community:post.new')}
              onPress={() => navigation.navigate('NewPost')}
            />
          ) : (
            <FollowButton garden={garden} />
          )}
        </View>
        {shareUrl !== null && (
          <Touchable
            aria-label={t('share')}
            onPress={() => shareLink(shareUrl)}
            style={styles.shareButton}
          >
            <Icon name="share-outline" color="primary" />
          </Touchable>
        )}
      </View>
      {garden.access === 'owner' ? <OwnerStatus garden={garden} /> : <RatingCard garden={garden} />}
      <StoryStrip gardenId={garden.id} stories={stories} />
      <AchievementsCard garden={garden} />
    </>
  );
}

function OwnerStatus({ garden }: { garden: Garden }) {
  const { t } = useTranslation('gardenPage');
  const navigation = useAppNavigation();
  const hasRequests = garden.followRequestCount > 0;

  return (
    <>
      {garden.hidden && <HiddenNotice />}
      {garden.visibility === 'private' ? (
        <ListItem
          leading={<Icon name="lock-closed-outline" />}
          title={t('private.title')}
          subtitle={t('private.message')}
          onPress={() => navigation.navigate('EditGardenPage')}
        />
      ) : (
        <ListItem
          leading={<Icon name="people-outline" />}
          title={t('followers.following.title')}
          onPress={() =>
            navigation.navigate('Followers', {
              followState: hasRequests ? 'requested' : 'following',
            })
          }
        >
          {hasRequests && (
            <View style={styles.row}>
              <Tag tone="care" label={t('requestCount', { count: garden.followRequestCount })} />
            </View>
          )}
        </ListItem>
      )}
    </>
  );
}
