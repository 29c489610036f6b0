import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  summary: { gap: spacing.sm, padding: spacing.xs },
  line: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
});
