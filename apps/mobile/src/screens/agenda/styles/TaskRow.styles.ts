import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    borderRadius: radii.row,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  mutedRow: { borderColor: colors.divider, backgroundColor: colors.muted },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: 0,
  },
  mutedSprite: { opacity: 0.6 },
  texts: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
  doneText: { textDecorationLine: 'line-through' },
  action: { flexDirection: 'row', alignItems: 'center', alignSelf: 'stretch', gap: spacing.xs },
  actionText: { flex: 1 },
  checkTarget: { width: 56, alignItems: 'center', justifyContent: 'center' },
  checkbox: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    borderWidth: 2,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
  checkedBox: { borderColor: colors.selected, backgroundColor: colors.selected },
});
