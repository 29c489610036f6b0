import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  scene: { flex: 1, backgroundColor: colors.grass },
  sky: { position: 'absolute', width: '100%', height: '71%' },
  shade: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    backgroundColor: colors.shade,
  },
  content: { flexGrow: 1 },
  skyContent: {
    flexGrow: 1,
    minHeight: 140,
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.gutter,
  },
  compactSkyContent: { zIndex: 1, minHeight: 0, marginBottom: -72 },
  landscape: { width: '100%', aspectRatio: 1.3 },
  ground: {
    gap: spacing.cardGap,
    // Overlaps the landscape, whose height is often fractional, so that no seam shows.
    marginTop: -1,
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.grass,
  },
  statusBarScrim: { position: 'absolute', top: 0, width: '100%', pointerEvents: 'none' },
});
