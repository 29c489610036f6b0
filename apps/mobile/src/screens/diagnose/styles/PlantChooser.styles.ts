import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  prompt: { gap: spacing.lg, paddingVertical: spacing.sm, paddingHorizontal: spacing.gutter },
  row: { paddingBottom: spacing.sm },
});
