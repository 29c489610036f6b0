import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    paddingVertical: spacing.cardGap,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.sheet,
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  message: { paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
});
