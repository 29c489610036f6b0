import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  sheetContent: { gap: spacing.lg },
  results: { gap: spacing.sm },
});
