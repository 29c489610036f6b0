import { StyleSheet } from 'react-native';
import { colors, radii, shadows, sizes, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  // Below the header and any toast.
  layer: {
    position: 'absolute',
    marginTop: sizes.header + spacing.lg,
    left: spacing.gutter,
    right: spacing.gutter,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  card: {
    gap: spacing.xs,
    maxWidth: '100%',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.dialog,
    borderWidth: 3,
    borderColor: colors.reward,
    backgroundColor: colors.note,
    boxShadow: shadows.pixel,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  texts: { flexGrow: 1, flexShrink: 1 },
});
