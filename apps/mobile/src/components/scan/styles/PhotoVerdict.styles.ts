import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xl,
    paddingLeft: spacing.sm,
    paddingBottom: spacing.xs,
  },
  verdict: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
  title: { alignSelf: 'stretch' },
});
