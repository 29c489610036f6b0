import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  Extrapolation,
  interpolate,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CHROME_FONT_SCALE } from '../constants/theme';
import { AppText } from './AppText';
import { GlassAction } from './GlassAction';
import { styles } from './styles/SceneToolbar.styles';

/** The scroll offsets between which the bar behind the buttons fades in. */
const FADE_OFFSETS = [140, 220];

export interface SceneToolbarProps {
  title: string;
  onBack(): void;
  /** A small `GlassAction` for the right corner. */
  action?: ReactNode;
}

export function SceneToolbar({
  title,
  onBack,
  action,
  scrollOffset,
}: SceneToolbarProps & { scrollOffset: SharedValue<number> }) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), FADE_OFFSETS, [0, 1], Extrapolation.CLAMP),
  }));

  return (
    <View style={[styles.toolbar, { paddingTop: top }]}>
      <Animated.View aria-hidden style={[styles.bar, { paddingTop: top }, fadeStyle]}>
        <AppText
          variant="heading"
          color="inverse"
          isCentered
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        >
          {title}
        </AppText>
      </Animated.View>
      <View style={styles.buttons}>
        <GlassAction size="small" icon="chevron-back" label={t('actions.back')} onPress={onBack} />
        {action}
      </View>
    </View>
  );
}
