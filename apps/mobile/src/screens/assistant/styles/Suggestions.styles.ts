import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  chips: { paddingVertical: spacing.sm },
  // A longer question wraps, so that its chip fits a 320-point screen.
  chip: { maxWidth: 260 },
});
