import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  bar: { flexDirection: 'row', marginHorizontal: -spacing.md },
  // The padding aligns the bottom of a regular circle with that of the main one.
  slot: { flex: 1, maxWidth: 76, paddingTop: spacing.xl },
  menuSlot: { marginRight: 'auto' },
  mainSlot: { minWidth: 72, maxWidth: 88, paddingTop: 0 },
});
