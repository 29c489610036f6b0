import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  progress: { gap: spacing.sm },
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.xs,
    borderRadius: radii.input,
    backgroundColor: colors.icon,
  },
  cell: { width: '9.99%', aspectRatio: 0.85, padding: spacing.xxs },
  frame: { flex: 1, borderRadius: spacing.xs },
  emptyFrame: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.secondary },
});
