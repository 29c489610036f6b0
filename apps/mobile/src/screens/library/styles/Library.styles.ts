import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  searchBar: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  chipBar: { paddingBottom: spacing.md },
  filterChip: { flexDirection: 'row', gap: spacing.xs },
  filterText: { flexShrink: 1 },
  guideRow: { paddingBottom: spacing.lg },
  tag: { flexDirection: 'row' },
});
