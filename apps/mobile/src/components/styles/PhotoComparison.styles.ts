import { StyleSheet } from 'react-native';
import { colors, radii, shadows, sizes, spacing } from '../../constants/theme';

const DIVIDER_WIDTH = 4;

export const styles = StyleSheet.create({
  frame: { aspectRatio: 1, overflow: 'hidden', borderRadius: radii.photo },
  photo: { width: '100%', height: '100%' },
  clip: { position: 'absolute', height: '100%', overflow: 'hidden' },
  divider: {
    position: 'absolute',
    width: DIVIDER_WIDTH,
    height: '100%',
    marginLeft: -DIVIDER_WIDTH / 2,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.lg },
  tags: { position: 'absolute', top: spacing.md, right: spacing.md, left: spacing.md },
  slider: { height: sizes.touchTarget },
  date: { flexShrink: 1 },
});
