import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    gap: 0,
    paddingVertical: spacing.cardGap,
    paddingHorizontal: 0,
    borderColor: colors.tape,
    backgroundColor: colors.note,
  },
  figure: { flex: 1, alignItems: 'center', gap: spacing.xxs, paddingHorizontal: spacing.xs },
  dividedFigure: { borderLeftWidth: 1, borderLeftColor: colors.tape },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
  description: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  actionName: { flexShrink: 1 },
  points: { minWidth: 40, textAlign: 'right' },
});
