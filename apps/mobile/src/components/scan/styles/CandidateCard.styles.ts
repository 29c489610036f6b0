import { StyleSheet } from 'react-native';
import { colors, radii, shadows, sizes, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: spacing.cardGap,
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedCard: { borderColor: colors.selected, boxShadow: shadows.focus },
  header: { flexDirection: 'row', alignItems: 'center' },
  confidence: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
