import { StyleSheet } from 'react-native';
import { colors, radii, shadows, sizes, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  scene: { flex: 1, backgroundColor: colors.waterTint },
  overlay: {
    position: 'absolute',
    left: spacing.xl,
    right: spacing.xl,
    gap: spacing.md,
    paddingTop: spacing.lg,
    pointerEvents: 'box-none',
  },
  filters: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  spinner: { alignSelf: 'center', width: sizes.touchTarget, height: sizes.touchTarget },
  actions: { alignSelf: 'flex-end', gap: spacing.md, marginTop: 'auto', pointerEvents: 'box-none' },
  // The margin keeps the map's logo and attribution visible.
  selection: {
    marginTop: 'auto',
    paddingTop: spacing.section,
    marginBottom: spacing.section,
    pointerEvents: 'box-none',
  },
  previewCard: { borderRadius: radii.row, backgroundColor: colors.card, boxShadow: shadows.glass },
  closeButton: { position: 'absolute', top: 0, right: spacing.xs },
});
