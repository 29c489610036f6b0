import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  section: { gap: spacing.sm, paddingBottom: spacing.sm },
});
