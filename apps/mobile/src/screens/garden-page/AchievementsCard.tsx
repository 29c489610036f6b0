import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Card, Sprite } from '../../components';
import { iconImages } from '../../constants/art';
import { useFormatters } from '../../hooks/useFormatters';
import { EarnedBadges } from '../../components/progress/EarnedBadges';
import type { Showcase } from '../../utils/showcase';
import { styles } from './styles/AchievementsCard.styles';

const METRICS = [
  { name: 'score', image: iconImages.coin },
  { name: 'streakDays', image: iconImages.flame },
  { name: 'plantCount', image: iconImages.flower },
  { name: 'postCount', image: iconImages.note },
] as const;

export function AchievementsCard({ garden }: { garden: Showcase }) {
  const { t } = useTranslation('gardenPage');
  const { formatNumber } = useFormatters();

  return (
    <Card title={t('achievements.title')} style={styles.card}>
      <View style={styles.metrics}>
        {METRICS.map(({ name, image }) => (
          <View key={name} accessible style={styles.metric}>
            <Sprite source={image} size={32} />
            <AppText variant="heading">{formatNumber(garden.achievements[name])}</AppText>
            <AppText variant="label" color="secondary">
              {t(`achievements.${name}`)}
            </AppText>
          </View>
        ))}
      </View>
      <EarnedBadges codes={garden.badges} />
    </Card>
  );
}
