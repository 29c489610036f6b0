import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.cardGap,
    paddingHorizontal: spacing.md,
  },
  earnedTile: { borderColor: colors.reward },
  lockedImage: { opacity: 0.3 },
  lock: { position: 'absolute', top: spacing.lg, right: spacing.lg },
  goal: { flexGrow: 1, marginBottom: spacing.xs },
  progress: { alignSelf: 'stretch', gap: spacing.xs, paddingHorizontal: spacing.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    rowGap: spacing.md,
    columnGap: spacing.gutter,
    paddingTop: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  rowItem: { minWidth: 84, alignItems: 'center', gap: spacing.xs },
});
