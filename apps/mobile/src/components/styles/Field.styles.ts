import { StyleSheet } from 'react-native';
import { colors, radii, shadows, sizes, spacing, typography } from '../../constants/theme';

export const styles = StyleSheet.create({
  field: { gap: spacing.sm, paddingBottom: spacing.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.control,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
  focusedBox: { borderColor: colors.primary, boxShadow: shadows.focus },
  invalidBox: { borderColor: colors.danger, boxShadow: `0 0 0 3px ${colors.dangerTint}` },
  input: {
    ...typography.body,
    flex: 1,
    minWidth: 0,
    padding: spacing.md,
    color: colors.text,
    // The box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: { minHeight: 120, textAlignVertical: 'top' },
  leadingIcon: { paddingLeft: spacing.md },
  pickerButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  pickerText: { flex: 1 },
  stepperValue: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  stepperInput: { ...typography.title, paddingVertical: spacing.sm, textAlign: 'right' },
  stepperUnit: { flex: 1.3 },
});
