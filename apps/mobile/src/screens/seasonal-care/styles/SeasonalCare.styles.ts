import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  kindCard: { gap: 0, paddingVertical: spacing.xs },
  month: { flexGrow: 1, flexBasis: '30%', minHeight: 44, paddingHorizontal: spacing.xs },
});
