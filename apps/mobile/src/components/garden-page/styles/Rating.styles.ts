import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  stars: { flexDirection: 'row' },
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 0,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.cardGap,
  },
  starButton: { alignItems: 'center', justifyContent: 'center' },
});
