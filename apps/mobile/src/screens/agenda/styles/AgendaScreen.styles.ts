import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  row: { paddingBottom: spacing.sm },
  footer: { paddingTop: spacing.lg },
});
