import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../../constants/theme';

const TRACK_HEIGHT = 18;

export const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  gauge: { gap: spacing.sm },
  track: {
    height: TRACK_HEIGHT,
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: colors.divider,
  },
  fill: { height: '100%', backgroundColor: colors.water },
  dryFill: { backgroundColor: colors.reward },
  threshold: {
    position: 'absolute',
    top: -spacing.xs,
    width: 3,
    height: TRACK_HEIGHT + 2 * spacing.xs,
    backgroundColor: colors.outline,
  },
});
