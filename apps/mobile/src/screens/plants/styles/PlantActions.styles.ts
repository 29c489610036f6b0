import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  actions: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.cardGap,
    left: spacing.sm,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  slot: { width: 92 },
});
