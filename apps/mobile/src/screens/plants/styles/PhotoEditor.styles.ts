import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  date: { flex: 1 },
  removal: { justifyContent: 'center', height: sizes.control, marginLeft: spacing.sm },
});
