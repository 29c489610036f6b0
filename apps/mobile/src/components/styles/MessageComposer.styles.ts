import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing, typography } from '../../constants/theme';

export const styles = StyleSheet.create({
  composer: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  input: {
    ...typography.body,
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: 140,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
    color: colors.text,
  },
  invalidInput: { borderColor: colors.danger },
  sendButton: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.primary,
  },
  disabledButton: { backgroundColor: colors.track },
});
