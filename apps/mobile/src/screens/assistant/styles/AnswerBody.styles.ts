import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  section: { alignItems: 'flex-start', gap: spacing.sm },
  facts: { paddingVertical: spacing.lg, paddingHorizontal: spacing.cardGap },
  footer: { flexDirection: 'row', alignItems: 'center', marginTop: -spacing.sm },
});
