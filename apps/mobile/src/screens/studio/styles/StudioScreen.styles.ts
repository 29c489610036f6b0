import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  templates: { gap: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.lg },
  listHeading: { marginTop: spacing.lg },
  poster: { width: 54, height: 80, borderRadius: radii.input },
  posterPlaceholder: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.track,
  },
  state: { flexDirection: 'row', marginTop: spacing.xs },
});
