import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  header: { gap: spacing.cardGap, paddingBottom: spacing.lg },
  introduction: { gap: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.lg },
  mainAction: { flex: 1 },
  shareButton: {
    width: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    borderWidth: sizes.border,
    borderColor: colors.primary,
    backgroundColor: colors.card,
  },
  composer: {
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
