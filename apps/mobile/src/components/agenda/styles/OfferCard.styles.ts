import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    paddingVertical: spacing.cardGap,
    paddingHorizontal: spacing.cardGap,
    backgroundColor: colors.note,
    borderColor: colors.tape,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  texts: { flex: 1, gap: spacing.xxs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    gap: spacing.sm,
  },
  action: { flexGrow: 1, maxWidth: '100%' },
});
