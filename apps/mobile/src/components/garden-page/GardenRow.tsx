import type { GardenPage } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CachedPhoto, ListItem, Sprite, Tag } from '..';
import { spotImages } from '../../constants/art';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { joinDetails } from '../../utils/details';
import { styles } from '../community/styles/Content.styles';
import { RatingSummary } from './RatingSummary';

export function GardenRow({ garden }: { garden: GardenPage }) {
  const { t } = useTranslation('gardenPage');
  const navigation = useAppNavigation();
  const showcase = garden.access === 'locked' ? null : garden;

  return (
    <ListItem
      title={garden.name}
      subtitle={joinDetails(garden.ownerName, showcase?.townName)}
      leading={
        showcase?.cover ? (
          <CachedPhoto
            photo={showcase.cover}
            size="thumbnail"
            label={t('edit.cover')}
            style={styles.thumbnail}
          />
        ) : (
          <View style={styles.thumbnail}>
            <Sprite source={showcase ? spotImages.seedling : spotImages.lock} size={48} />
          </View>
        )
      }
      onPress={() => navigation.navigate('GardenPage', { gardenId: garden.id })}
    >
      {showcase ? (
        <RatingSummary garden={showcase} color="secondary" />
      ) : (
        <View style={styles.inline}>
          <Tag
            tone="neutral"
            label={t(garden.followState === 'requested' ? 'locked.requested' : 'locked.title')}
          />
        </View>
      )}
    </ListItem>
  );
}
