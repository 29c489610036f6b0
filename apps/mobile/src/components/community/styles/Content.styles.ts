import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingVertical: spacing.lg, paddingHorizontal: spacing.cardGap },
  stack: { gap: spacing.lg, justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  texts: { flex: 1, gap: spacing.xxs },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  inline: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  buttonRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.lg },
  buttonCell: { flexGrow: 1 },
  photo: { width: '100%', borderRadius: radii.photo },
  thumbnail: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    backgroundColor: colors.track,
  },
  heading: { paddingTop: spacing.gutter, paddingBottom: spacing.md },
  listHeader: { gap: spacing.lg, paddingBottom: spacing.lg },
  filterBar: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
  fullBleed: { marginHorizontal: -spacing.gutter },
});
