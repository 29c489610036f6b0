import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  context: { paddingLeft: spacing.md, borderLeftWidth: 3, borderLeftColor: colors.border },
  reports: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  report: { gap: spacing.xs },
});
