import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { durationsMs } from '../constants/theme';
import { styles } from './styles/ProgressBar.styles';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
  /** Set when `progress` is only an animation, so that a screen reader speaks no percentage. */
  isIndeterminate?: boolean;
  transitionMs?: number;
}

export function ProgressBar({
  label,
  progress,
  isIndeterminate,
  transitionMs = durationsMs.enter,
}: ProgressBarProps) {
  const percentage = { min: 0, max: 100, now: Math.round(progress * 100) };
  const shownProgress = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({ width: `${shownProgress.get() * 100}%` }));

  useEffect(() => {
    shownProgress.set(
      withTiming(progress, { duration: transitionMs, easing: Easing.out(Easing.exp) }),
    );
  }, [progress, shownProgress, transitionMs]);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      accessibilityValue={isIndeterminate ? undefined : percentage}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, fillStyle]} />
    </View>
  );
}
