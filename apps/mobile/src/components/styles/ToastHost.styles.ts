import { StyleSheet } from 'react-native';
import { colors, radii, spacing, typography } from '../../constants/theme';

export const styles = StyleSheet.create({
  pressable: {
    borderRadius: radii.button,
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.sheet,
  },
  indicator: { width: 10, height: 10, marginRight: spacing.sm, borderRadius: 2 },
  text: { ...typography.captionStrong, color: colors.text },
});
