import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  status: { gap: spacing.sm, paddingVertical: spacing.xs },
  counters: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.gutter,
    rowGap: spacing.xs,
  },
  counter: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
