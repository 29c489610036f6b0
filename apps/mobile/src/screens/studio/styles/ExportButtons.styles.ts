import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.lg },
  cell: { flexGrow: 1, minWidth: '45%' },
});
