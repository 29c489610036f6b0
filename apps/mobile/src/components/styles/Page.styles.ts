import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.cardGap, padding: spacing.gutter, paddingTop: spacing.sm },
  // With large text, a notice and two buttons can exceed a small screen.
  footer: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: '60%',
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  footerContent: { gap: spacing.lg, paddingTop: spacing.lg, paddingHorizontal: spacing.gutter },
});
