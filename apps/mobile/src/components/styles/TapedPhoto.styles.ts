import { StyleSheet } from 'react-native';
import { colors, shadows, spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  card: {
    alignSelf: 'center',
    gap: spacing.xxs,
    maxWidth: '100%',
    marginTop: spacing.cardGap,
    padding: spacing.md,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
  photo: { width: '100%', aspectRatio: 1, marginBottom: spacing.sm },
  tape: {
    position: 'absolute',
    top: 0,
    left: -22,
    width: 76,
    height: 22,
    opacity: 0.92,
    backgroundColor: colors.tape,
    transform: [{ rotate: '-34deg' }],
  },
});
