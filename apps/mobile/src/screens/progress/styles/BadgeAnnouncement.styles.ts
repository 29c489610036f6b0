import { StyleSheet } from 'react-native';
import { colors, radii, shadows, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  // Below the header and any toast, and above the keyboard.
  layer: {
    position: 'absolute',
    top: '24%',
    left: spacing.gutter,
    right: spacing.gutter,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  card: {
    alignItems: 'center',
    gap: spacing.xs,
    minWidth: 240,
    padding: spacing.gutter,
    borderRadius: radii.dialog,
    borderWidth: 3,
    borderColor: colors.reward,
    backgroundColor: colors.note,
    boxShadow: shadows.pixel,
  },
  images: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, marginBottom: spacing.sm },
});
