import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  fact: { flex: 1 },
  // The last row has its own padding.
  footerLinks: { marginBottom: -spacing.lg },
});
