import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    alignSelf: 'stretch',
    gap: spacing.md,
    paddingVertical: spacing.cardGap,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.button,
    borderWidth: sizes.border,
  },
  primary: { backgroundColor: colors.primary, borderColor: colors.primary },
  outline: { backgroundColor: colors.card, borderColor: colors.primary },
  danger: { backgroundColor: colors.card, borderColor: colors.danger },
  plain: { borderWidth: 0, paddingVertical: spacing.sm },
  disabled: { backgroundColor: colors.disabled, borderColor: colors.disabled },
  label: { flexShrink: 1 },
});
