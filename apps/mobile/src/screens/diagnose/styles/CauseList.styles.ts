import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, paddingTop: spacing.xs },
});
