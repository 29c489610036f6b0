import type { VisitedGarden } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button, Card, Sprite, Touchable } from '../../components';
import { iconImages } from '../../constants/art';
import { useDeleteRating, useRateGarden } from '../../hooks/queries/garden-pages';
import { STAR_VALUES } from '../../components/garden-page/RatingSummary';
import { styles } from '../../components/garden-page/styles/Rating.styles';

export function RatingCard({ garden }: { garden: VisitedGarden }) {
  const { t } = useTranslation('gardenPage');
  const rateGarden = useRateGarden(garden.id);
  const deleteRating = useDeleteRating(garden.id);
  const stars = rateGarden.isPending ? rateGarden.variables : (garden.myRating ?? 0);

  return (
    <Card style={styles.card}>
      <AppText variant="captionStrong">{t('rating.own')}</AppText>
      <View role="radiogroup" aria-label={t('rating.own')} style={styles.stars}>
        {STAR_VALUES.map((value) => (
          <Touchable
            key={value}
            role="radio"
            aria-label={t('rating.stars', { count: value })}
            aria-checked={value === stars}
            onPress={() => rateGarden.mutate(value)}
            style={styles.starButton}
          >
            <Sprite source={value <= stars ? iconImages.star : iconImages.starEmpty} size={32} />
          </Touchable>
        ))}
      </View>
      {garden.myRating !== null && (
        <Button
          variant="plain"
          label={t('rating.withdraw')}
          isLoading={deleteRating.isPending}
          onPress={deleteRating.mutate}
        />
      )}
    </Card>
  );
}
