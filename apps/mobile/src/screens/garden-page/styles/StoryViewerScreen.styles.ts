import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.outline },
  backdrop: { opacity: 0.14 },
  progress: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.gutter,
  },
  segment: { flex: 1, height: 4, borderRadius: radii.round, backgroundColor: colors.inverse },
  upcomingSegment: { opacity: 0.35 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.header,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.md,
  },
  title: { flex: 1 },
  slide: { flexGrow: 1, justifyContent: 'center', gap: spacing.section, padding: 32 },
  tapZones: { flexDirection: 'row' },
  tapZone: { flex: 1, justifyContent: 'center', padding: spacing.xs },
  nextZone: { alignItems: 'flex-end' },
  footer: { paddingHorizontal: spacing.gutter },
});
