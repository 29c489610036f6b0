import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  number: {
    alignItems: 'center',
    minWidth: 24,
    padding: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.tint,
  },
  text: { flex: 1 },
});
