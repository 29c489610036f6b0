import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  action: { alignItems: 'center', gap: spacing.xs },
  label: {
    paddingVertical: spacing.xxs,
    paddingHorizontal: spacing.xs,
    borderRadius: 6,
    backgroundColor: colors.primary,
  },
});
