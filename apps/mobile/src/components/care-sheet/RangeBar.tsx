import { View } from 'react-native';
import { AppText } from '..';
import { colors } from '../../constants/theme';
import type { FactRange } from '../../hooks/care-sheet/care-fact';
import { styles } from './styles/RangeBar.styles';

/** Decorative: the fact above it says the same in words. */
export function RangeBar({ axis, range, marker, color, formatValue }: FactRange) {
  const toPercent = (length: number) => `${(100 * length) / (axis.max - axis.min)}%` as const;

  return (
    <View aria-hidden style={styles.bar}>
      <View style={styles.track}>
        <View
          style={[
            styles.range,
            {
              left: toPercent(range.min - axis.min),
              width: toPercent(range.max - range.min),
              backgroundColor: colors[color],
            },
          ]}
        />
        {marker !== undefined && (
          <View style={[styles.marker, { left: toPercent(marker - axis.min) }]} />
        )}
      </View>
      <View style={styles.ticks}>
        {[axis.min, (axis.min + axis.max) / 2, axis.max].map((tick) => (
          <AppText key={tick} variant="label" color="secondary">
            {formatValue(tick)}
          </AppText>
        ))}
      </View>
    </View>
  );
}
