import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.header,
    paddingHorizontal: spacing.md,
  },
  slot: { minWidth: sizes.touchTarget, alignItems: 'center' },
  title: { flex: 1 },
  segments: { flex: 1, flexDirection: 'row', gap: 6, paddingHorizontal: spacing.md },
  segment: { flex: 1, height: 4, borderRadius: radii.round, backgroundColor: colors.border },
  reachedSegment: { backgroundColor: colors.primary },
});
