import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  notice: { gap: spacing.md, padding: spacing.cardGap, borderRadius: radii.photo },
  row: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
});
