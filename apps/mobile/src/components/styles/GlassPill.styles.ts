import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  pill: { flexDirection: 'row', gap: spacing.sm, minHeight: 46, paddingHorizontal: spacing.gutter },
});
