import { StyleSheet } from 'react-native';
import { colors, radii, shadows, spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.xs,
    borderRadius: radii.photo,
    backgroundColor: colors.track,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.button,
  },
  selectedSegment: { backgroundColor: colors.card, boxShadow: shadows.raised },
});
