import {
  DAILY_POINT_CAP,
  POINTS_BY_ACTION,
  type ScoreBreakdown,
  type ScoredAction,
} from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Card, ProgressBar, Sprite } from '../../components';
import { spotImages } from '../../constants/art';
import { useFormatters } from '../../hooks/useFormatters';
import { styles } from './styles/Score.styles';

const ACTION_IMAGES: Record<ScoredAction, number> = {
  task: spotImages.wateringCan,
  plant: spotImages.seedling,
  diagnosis: spotImages.stethoscope,
  post: spotImages.camera,
};

interface BreakdownProps {
  breakdown: ScoreBreakdown;
}

export function TodayScoreCard({ breakdown }: BreakdownProps) {
  const { t } = useTranslation('progress');
  const summary = t('fraction', { value: breakdown.points, target: DAILY_POINT_CAP });

  return (
    <Card>
      <View style={styles.row}>
        <AppText role="heading" variant="heading" style={styles.label}>
          {t('score.today')}
        </AppText>
        <AppText variant="heading" color="primary">
          {summary}
        </AppText>
      </View>
      <ProgressBar label={summary} progress={breakdown.points / DAILY_POINT_CAP} />
      <AppText variant="caption" color="secondary">
        {breakdown.points < DAILY_POINT_CAP
          ? t('score.capHint', { cap: DAILY_POINT_CAP })
          : t('score.capReached')}
      </AppText>
      <BreakdownRows breakdown={breakdown} />
    </Card>
  );
}

export function TotalScoreCard({ breakdown }: BreakdownProps) {
  const { t } = useTranslation('progress');

  return (
    <Card title={t('score.total')}>
      <BreakdownRows breakdown={breakdown} />
    </Card>
  );
}

function BreakdownRows({ breakdown }: BreakdownProps) {
  const { t } = useTranslation('progress');
  const { formatNumber } = useFormatters();

  return (
    <>
      {breakdown.actions.map(({ action, count, points }) => (
        <PointsRow
          key={action}
          image={ACTION_IMAGES[action]}
          label={t(`score.actions.${action}`)}
          calculation={`${formatNumber(count)} × ${POINTS_BY_ACTION[action]}`}
          points={points}
        />
      ))}
      {breakdown.cappedPoints > 0 && (
        <PointsRow
          image={spotImages.lock}
          label={t('score.capped')}
          points={-breakdown.cappedPoints}
        />
      )}
    </>
  );
}

interface PointsRowProps {
  image: number;
  label: string;
  calculation?: string;
  points: number;
}

function PointsRow({ image, label, calculation, points }: PointsRowProps) {
  const { formatNumber } = useFormatters();

  return (
    <View accessible style={styles.row}>
      <Sprite source={image} size={32} />
      <View style={styles.description}>
        <AppText style={styles.actionName}>{label}</AppText>
        <AppText variant="caption" color="secondary">
          {calculation}
        </AppText>
      </View>
      <AppText variant="heading" color={points > 0 ? 'text' : 'secondary'} style={styles.points}>
        {formatNumber(points)}
      </AppText>
    </View>
  );
}
