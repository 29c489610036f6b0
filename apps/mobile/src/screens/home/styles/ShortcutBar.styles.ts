import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  bar: { flexDirection: 'row', marginHorizontal: -spacing.md },
  // The margin leaves more width for labels; the padding aligns the circles' bottom edges.
  slot: { flex: 1, maxWidth: 80, marginHorizontal: -3, paddingTop: spacing.xl },
  menuSlot: { marginRight: 'auto' },
  mainSlot: { minWidth: 76, maxWidth: 94, paddingTop: 0 },
});
