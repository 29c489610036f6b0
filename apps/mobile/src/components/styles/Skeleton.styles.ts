import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
  block: { flex: 1, borderRadius: radii.row, backgroundColor: colors.track },
});
