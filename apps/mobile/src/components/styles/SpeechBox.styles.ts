import { StyleSheet } from 'react-native';
import { colors, shadows, spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  container: { alignItems: 'center', alignSelf: 'center', maxWidth: 280 },
  box: {
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xl,
    borderWidth: 3,
    borderRadius: 4,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    boxShadow: shadows.pixel,
  },
  tail: {
    width: 16,
    height: 16,
    marginTop: -9.5,
    borderRightWidth: 3,
    borderBottomWidth: 3,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    transform: [{ rotate: '45deg' }],
  },
});
