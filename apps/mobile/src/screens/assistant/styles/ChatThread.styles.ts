import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter },
  row: { gap: spacing.xl, paddingVertical: spacing.sm },
});
