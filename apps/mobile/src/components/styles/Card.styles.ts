import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  card: {
    gap: spacing.lg,
    paddingVertical: 18,
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});
