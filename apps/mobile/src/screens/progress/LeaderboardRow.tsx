import type { LeaderboardEntry } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Sprite, Touchable } from '../../components';
import { iconImages } from '../../constants/art';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../hooks/useFormatters';
import { styles } from './styles/Leaderboard.styles';

const TOP_RANK_STYLES = [styles.firstRank, styles.secondRank, styles.thirdRank];

export function LeaderboardRow({ entry, isOwn }: { entry: LeaderboardEntry; isOwn: boolean }) {
  const { t } = useTranslation('progress');
  const navigation = useAppNavigation();
  const { formatNumber } = useFormatters();
  const { rank, points, displayName, gardenId, gardenName } = entry;

  return (
    <Touchable
      onPress={() => navigation.navigate('GardenPage', { gardenId })}
      style={[styles.row, isOwn && styles.ownRow]}
    >
      <View
        role="img"
        aria-label={t('leaderboard.rank', { rank })}
        style={[styles.rank, points > 0 && TOP_RANK_STYLES[rank - 1]]}
      >
        <AppText variant="heading">{formatNumber(rank)}</AppText>
      </View>
      <View style={styles.names}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {displayName}
        </AppText>
        <AppText variant="caption" color="secondary" numberOfLines={1}>
          {gardenName}
        </AppText>
      </View>
      <View role="img" aria-label={t('leaderboard.points', { count: points })}>
        <AppText variant="heading">{formatNumber(points)}</AppText>
      </View>
      <Sprite source={iconImages.coin} size={20} />
    </Touchable>
  );
}
