import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '84%',
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.card,
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.primary,
  },
  assistantRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  assistantContent: { flex: 1, gap: spacing.lg },
});
