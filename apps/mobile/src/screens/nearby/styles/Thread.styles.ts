import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  excerptRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  excerpt: { flexGrow: 1, flexBasis: '40%' },
  unreadCount: {
    minWidth: 20,
    paddingVertical: spacing.xxs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.danger,
  },
  listing: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  messages: { paddingHorizontal: spacing.gutter },
  messageRow: { flexDirection: 'row', alignItems: 'center', paddingBottom: spacing.md },
  eventRow: { justifyContent: 'center' },
  ownMessageRow: { justifyContent: 'flex-end', paddingLeft: sizes.touchTarget },
  bubble: {
    flexShrink: 1,
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.cardGap,
    borderRadius: radii.row,
  },
  ownBubble: { borderBottomRightRadius: spacing.xs, backgroundColor: colors.primary },
  partnerBubble: {
    borderBottomLeftRadius: spacing.xs,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});
