import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  bar: { gap: spacing.xs, paddingTop: spacing.md },
  track: { height: 12, borderRadius: radii.round, backgroundColor: colors.track },
  range: { position: 'absolute', top: 0, bottom: 0, minWidth: 12, borderRadius: radii.round },
  marker: {
    position: 'absolute',
    top: -3,
    bottom: -3,
    width: 3,
    borderRadius: radii.round,
    backgroundColor: colors.danger,
  },
  ticks: { flexDirection: 'row', justifyContent: 'space-between' },
});
