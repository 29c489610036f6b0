import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  cell: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.button,
  },
  subject: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
