import type { BadgeProgress } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppText, Card, Icon, ProgressBar, Sprite, Tag } from '../../components';
import { badgeImages } from '../../constants/art';
import { useFormatters } from '../../hooks/useFormatters';
import { getCalendarDate } from '../../utils/dates';
import { styles } from '../../components/progress/styles/Badges.styles';

/** Two columns on a phone, and one with large text. */
const MIN_TILE_WIDTH = 130;

export function BadgeGrid({ badges }: { badges: BadgeProgress[] }) {
  const sortedBadges = [...badges].sort((a, b) => b.value / b.target - a.value / a.target);

  return (
    <View style={styles.grid}>
      {sortedBadges.map((badge) => (
        <BadgeTile key={badge.code} badge={badge} />
      ))}
    </View>
  );
}

function BadgeTile({ badge: { code, earnedAt, value, target } }: { badge: BadgeProgress }) {
  const { t } = useTranslation('progress');
  const { formatDayAndMonth } = useFormatters();
  const flexBasis = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  const fraction = t('fraction', { value, target });

  return (
    <Card accessible style={[styles.tile, earnedAt !== null && styles.earnedTile, { flexBasis }]}>
      <View style={earnedAt === null && styles.lockedImage}>
        <Sprite source={badgeImages[code]} size={64} />
      </View>
      <AppText variant="bodyStrong" isCentered>
        {t(`badges.${code}.name`)}
      </AppText>
      <AppText variant="caption" color="secondary" isCentered style={styles.goal}>
        {t(`badges.${code}.goal`)}
      </AppText>
      {earnedAt ? (
        <Tag
          tone="care"
          icon="checkmark"
          label={formatDayAndMonth(getCalendarDate(new Date(earnedAt)))}
        />
      ) : (
        <>
          <View style={styles.lock}>
            <Icon name="lock-closed" size={16} color="controlBorder" />
          </View>
          <View style={styles.progress}>
            <ProgressBar label={fraction} progress={value / target} />
            <AppText variant="label" color="secondary" isCentered>
              {fraction}
            </AppText>
          </View>
        </>
      )}
    </Card>
  );
}
