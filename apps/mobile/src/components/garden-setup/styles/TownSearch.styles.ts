import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  // The minimum height keeps the input in place while the number of results changes.
  search: { gap: spacing.sm, minHeight: 680 },
});
