import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: 56,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.cardGap,
    borderRadius: radii.row,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedItem: { borderColor: colors.selected, backgroundColor: colors.tint },
  texts: { flex: 1, gap: spacing.xxs },
});
