import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.input,
  },
  label: { flexShrink: 1 },
});
