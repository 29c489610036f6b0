import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  guide: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm },
  goodExample: { alignSelf: 'center', width: '62%', marginBottom: spacing.xl },
  mistakes: {
    flexDirection: 'row',
    gap: spacing.gutter,
    marginTop: spacing.xl,
    paddingHorizontal: spacing.xl,
  },
  mistake: { flex: 1, gap: spacing.md },
  image: { width: '100%', aspectRatio: 1, borderRadius: radii.photo },
  badge: {
    position: 'absolute',
    right: -6,
    bottom: -6,
    alignItems: 'center',
    justifyContent: 'center',
    width: 26,
    height: 26,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.page,
    backgroundColor: colors.danger,
  },
  goodBadge: {
    right: -10,
    bottom: -10,
    width: 44,
    height: 44,
    borderWidth: 3,
    backgroundColor: colors.selected,
  },
});
