import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { durationsMs } from '../constants/theme';
import { styles } from './styles/Skeleton.styles';

const INFINITE_REPEATS = -1;

interface SkeletonProps {
  rowCount?: number;
  columnCount?: number;
  rowHeight?: number;
}

export function Skeleton({ rowCount = 4, columnCount = 1, rowHeight = 72 }: SkeletonProps) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(0.5, { duration: durationsMs.pulse }), INFINITE_REPEATS, true),
    );
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.skeleton, pulseStyle]}
    >
      {Array.from({ length: rowCount }, (_row, rowIndex) => (
        <View key={rowIndex} style={[styles.row, { height: rowHeight }]}>
          {Array.from({ length: columnCount }, (_column, columnIndex) => (
            <View key={columnIndex} style={styles.block} />
          ))}
        </View>
      ))}
    </Animated.View>
  );
}
