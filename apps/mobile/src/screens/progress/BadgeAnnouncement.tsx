import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { BounceIn, FadeOut, ZoomIn } from 'react-native-reanimated';
import { AppText, Sprite } from '../../components';
import { badgeImages, iconImages } from '../../constants/art';
import { durationsMs } from '../../constants/theme';
import { useMarkBadgeSeen, useUnseenBadges } from '../../hooks/queries/progress';
import { styles } from './styles/BadgeAnnouncement.styles';

const DISPLAY_DURATION_MS = 3500;

/** Shows each new badge once, over any screen. It takes no touches, so it interrupts nothing. */
export function BadgeAnnouncement() {
  const { t } = useTranslation('progress');
  const code = useUnseenBadges().data?.[0]?.code;
  const { mutate: markSeen } = useMarkBadgeSeen();

  useEffect(() => {
    if (!code) return;
    AccessibilityInfo.announceForAccessibility(
      t('newBadge.announcement', { name: t(`badges.${code}.name`) }),
    );
    const timer = setTimeout(() => markSeen(code), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [code, markSeen, t]);

  const star = (
    <Animated.View entering={ZoomIn.delay(durationsMs.pulse)}>
      <Sprite source={iconImages.star} size={24} />
    </Animated.View>
  );

  return (
    <View style={styles.layer}>
      {code && (
        <Animated.View
          key={code}
          entering={ZoomIn.duration(durationsMs.enter)}
          exiting={FadeOut.duration(durationsMs.exit)}
          style={styles.card}
        >
          <View style={styles.images}>
            {star}
            <Animated.View entering={BounceIn.delay(durationsMs.enter)}>
              <Sprite source={badgeImages[code]} size={96} />
            </Animated.View>
            {star}
          </View>
          <AppText variant="label" color="care" isCentered>
            {t('newBadge.title')}
          </AppText>
          <AppText variant="title" isCentered>
            {t(`badges.${code}.name`)}
          </AppText>
        </Animated.View>
      )}
    </View>
  );
}
