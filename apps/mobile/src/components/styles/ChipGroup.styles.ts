import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  group: { flexDirection: 'row', gap: spacing.sm },
  wrapping: { flexWrap: 'wrap' },
  inset: { paddingHorizontal: spacing.gutter },
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    flexShrink: 1,
    paddingVertical: 9,
    paddingHorizontal: spacing.cardGap,
    borderRadius: radii.dialog,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedChip: { borderColor: colors.primary, backgroundColor: colors.primary },
});
