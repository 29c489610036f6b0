import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.gutter },
  content: {
    gap: spacing.section,
    paddingHorizontal: 32,
    paddingTop: spacing.md,
    paddingBottom: spacing.lg,
  },
  tiltedLeft: { transform: [{ rotate: '-2deg' }] },
  tiltedRight: { transform: [{ rotate: '2deg' }] },
});
