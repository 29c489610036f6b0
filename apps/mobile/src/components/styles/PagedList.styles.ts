import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter },
  separator: { height: spacing.lg },
  footer: { paddingTop: spacing.lg },
});
