import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  card: { gap: spacing.xxs, paddingBottom: spacing.xxs },
  details: { gap: spacing.sm },
  checkedCard: { borderColor: colors.selected },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  photo: { width: 80, height: 80, borderRadius: radii.button },
  texts: { flex: 1, alignItems: 'flex-start', gap: spacing.xxs },
});
