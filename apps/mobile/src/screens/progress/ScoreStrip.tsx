import type { Progress } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Card, Sprite } from '../../components';
import { iconImages } from '../../constants/art';
import { MAX_CHROME_FONT_SCALE } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { styles } from './styles/Score.styles';

export function ScoreStrip({ progress }: { progress: Progress }) {
  const { t } = useTranslation('progress');
  const { formatNumber } = useFormatters();
  const figures = [
    { image: iconImages.coin, value: progress.breakdowns.total.points, label: t('strip.score') },
    { image: iconImages.flame, value: progress.streakDays, label: t('strip.streak') },
    { image: iconImages.star, value: progress.bestStreakDays, label: t('strip.bestStreak') },
  ];

  return (
    <Card style={styles.strip}>
      {figures.map(({ image, value, label }, index) => (
        <View key={label} accessible style={[styles.figure, index > 0 && styles.dividedFigure]}>
          <Sprite source={image} size={32} />
          <AppText variant="title" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
            {formatNumber(value)}
          </AppText>
          <AppText variant="label" color="care" isCentered>
            {label}
          </AppText>
        </View>
      ))}
    </Card>
  );
}
