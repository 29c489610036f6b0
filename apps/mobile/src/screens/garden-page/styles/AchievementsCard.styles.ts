import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  card: { paddingVertical: spacing.cardGap, paddingHorizontal: spacing.cardGap },
  metrics: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  metric: { flexGrow: 1, alignItems: 'center', gap: spacing.xxs },
});
