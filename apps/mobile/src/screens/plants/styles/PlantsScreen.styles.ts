import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  filters: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.md },
  search: { paddingHorizontal: spacing.gutter },
});
