import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingVertical: spacing.cardGap, paddingHorizontal: spacing.cardGap },
  strip: { flexDirection: 'row', gap: spacing.sm },
  slot: { flex: 1, gap: spacing.xs },
  tile: { width: '100%', aspectRatio: 1, borderRadius: radii.button },
  emptyTile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: sizes.border,
    borderStyle: 'dashed',
    borderColor: colors.border,
  },
  nextTile: { borderColor: colors.selected, backgroundColor: colors.tint },
});
