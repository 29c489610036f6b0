import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  row: {
    borderRadius: radii.row,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  mutedRow: { borderColor: colors.divider, backgroundColor: colors.muted },
  nestedRow: { marginLeft: spacing.gutter },
  controls: { flexDirection: 'row' },
  summary: { flex: 1, justifyContent: 'center', padding: spacing.md, paddingRight: 0 },
  actions: { minWidth: spacing.md, alignItems: 'center' },
  checkTarget: {
    flexGrow: 1,
    width: 56,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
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
