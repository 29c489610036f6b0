import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  group: { gap: 0, paddingBottom: spacing.xs },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.lg,
  },
  hint: { paddingBottom: spacing.lg },
  title: { flex: 1 },
});
