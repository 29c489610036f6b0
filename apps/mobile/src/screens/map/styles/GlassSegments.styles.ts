import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: spacing.xs },
  segment: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.round,
  },
  selectedSegment: { backgroundColor: colors.primary },
});
