import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xxs },
  thumbnail: { width: 80, height: 80, borderRadius: radii.button },
  photo: { width: '100%', aspectRatio: 4 / 3, borderRadius: radii.card },
  banner: { padding: spacing.xl, borderRadius: radii.card },
  placeholder: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.tint },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xl,
    rowGap: spacing.xs,
    paddingBottom: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  fact: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
  factText: { flexShrink: 1 },
  actions: { gap: spacing.xs },
  secondaryActions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
});
