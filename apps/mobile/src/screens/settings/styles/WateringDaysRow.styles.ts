import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingVertical: spacing.md },
  days: { flexDirection: 'row', gap: spacing.xxs },
  day: { flex: 1, minWidth: 0, paddingHorizontal: 0 },
});
