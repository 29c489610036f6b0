import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Sprite } from '..';
import { iconImages } from '../../constants/art';
import type { ColorName } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import type { Showcase } from '../../utils/showcase';
import { styles } from './styles/Rating.styles';

export const STAR_VALUES = [1, 2, 3, 4, 5];

export function RatingSummary({ garden, color }: { garden: Showcase; color: ColorName }) {
  const { t } = useTranslation('gardenPage');
  const { formatNumber } = useFormatters();
  const { ratingAvg, ratingCount } = garden;

  return (
    <View style={styles.summary}>
      <View style={styles.stars}>
        {STAR_VALUES.map((value) => (
          <Sprite
            key={value}
            source={value <= Math.round(ratingAvg) ? iconImages.star : iconImages.starEmpty}
            size={16}
          />
        ))}
      </View>
      <AppText variant="caption" color={color}>
        {ratingCount === 0
          ? t('rating.none')
          : t('rating.summary', { average: formatNumber(ratingAvg), count: ratingCount })}
      </AppText>
    </View>
  );
}
