import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    rowGap: spacing.sm,
    marginHorizontal: -spacing.gutter,
  },
  // Aligns the circle's bottom edge with that of the larger main action.
  regularSlot: { paddingTop: spacing.xl },
});
