import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  count: { position: 'absolute', right: -spacing.xs, bottom: -spacing.xs },
  title: { flexShrink: 1 },
});
