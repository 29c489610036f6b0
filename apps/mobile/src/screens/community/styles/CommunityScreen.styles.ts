import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  segments: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
});
