import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  captioned: { gap: spacing.xl, padding: spacing.gutter },
  track: {
    height: 8,
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
  fill: { height: '100%', borderRadius: radii.round, backgroundColor: colors.selected },
});
