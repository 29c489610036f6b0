import type { Reel } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListItem, Sprite, Tag, VideoPoster, type IconName } from '../../components';
import { spotImages } from '../../constants/art';
import type { Tone } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../hooks/useFormatters';
import { styles } from './styles/StudioScreen.styles';

const TAGS_BY_STATE: Record<Reel['state'], { icon: IconName; tone: Tone }> = {
  queued: { icon: 'time-outline', tone: 'neutral' },
  rendering: { icon: 'cut-outline', tone: 'care' },
  ready: { icon: 'play', tone: 'leaf' },
  failed: { icon: 'alert-circle', tone: 'danger' },
};

export function ReelRow({ reel }: { reel: Reel }) {
  const { t } = useTranslation('studio');
  const { formatDayAndTime } = useFormatters();
  const navigation = useAppNavigation();

  return (
    <ListItem
      title={t(`templates.${reel.template}`)}
      subtitle={formatDayAndTime(new Date(reel.createdAt))}
      leading={
        reel.video ? (
          <VideoPoster video={reel.video} style={styles.poster} />
        ) : (
          <View style={[styles.poster, styles.posterPlaceholder]}>
            <Sprite source={spotImages.clapperboard} size={48} />
          </View>
        )
      }
      onPress={() => navigation.navigate('Reel', { reelId: reel.id })}
    >
      <View style={styles.state}>
        <Tag {...TAGS_BY_STATE[reel.state]} label={t(`states.${reel.state}`)} />
      </View>
    </ListItem>
  );
}
