import type { BadgeCode } from '@plotling/contract';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { BounceIn, FadeOut, ZoomIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Sprite } from '../../components';
import { badgeImages, iconImages } from '../../constants/art';
import { durationsMs } from '../../constants/theme';
import { useMarkBadgesSeen, useUnseenBadges } from '../../hooks/queries/progress';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { styles } from './styles/BadgeAnnouncement.styles';

const DISPLAY_DURATION_MS = 3500;
const MAX_BADGES_PER_CARD = 3;

/** Shows new badges once, over any screen. It takes no touches, so it interrupts nothing. */
export function BadgeAnnouncement() {
  const { top } = useSafeAreaInsets();
  const { data: unseenBadges } = useUnseenBadges();
  const { mutate: markSeen, variables: shownCodes, reset: hideCard } = useMarkBadgesSeen();

  useEffect(() => {
    if (shownCodes || !unseenBadges?.length) return;
    markSeen(unseenBadges.slice(0, MAX_BADGES_PER_CARD).map((badge) => badge.code));
  }, [markSeen, shownCodes, unseenBadges]);

  useEffect(() => {
    if (!shownCodes) return;
    const timer = setTimeout(hideCard, DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [hideCard, shownCodes]);

  return (
    <View style={[styles.layer, { top }]}>
      {shownCodes && (
        <Animated.View
          key={shownCodes.join()}
          entering={ZoomIn.duration(durationsMs.enter)}
          exiting={FadeOut.duration(durationsMs.exit)}
          style={styles.card}
        >
          {shownCodes.map((code) => (
            <BadgeRow key={code} code={code} />
          ))}
        </Animated.View>
      )}
    </View>
  );
}

function BadgeRow({ code }: { code: BadgeCode }) {
  const { t } = useTranslation('progress');
  const name = t(`badges.${code}.name`);
  useAnnouncement(t('newBadge.announcement', { name }));

  return (
    <View style={styles.row}>
      <Animated.View entering={BounceIn.delay(durationsMs.enter)}>
        <Sprite source={badgeImages[code]} size={64} />
      </Animated.View>
      <View style={styles.texts}>
        <AppText variant="label" color="care">
          {t('newBadge.title')}
        </AppText>
        <AppText variant="heading">{name}</AppText>
      </View>
      <Animated.View entering={ZoomIn.delay(durationsMs.pulse)}>
        <Sprite source={iconImages.star} size={24} />
      </Animated.View>
    </View>
  );
}
