import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.xs, paddingHorizontal: spacing.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.photo,
  },
  ownRow: { backgroundColor: colors.tint },
  rank: {
    minWidth: 36,
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: spacing.xs,
    borderRadius: radii.round,
  },
  firstRank: { backgroundColor: colors.reward },
  secondRank: { backgroundColor: colors.disabled },
  thirdRank: { backgroundColor: colors.tape },
  names: { flex: 1 },
});
