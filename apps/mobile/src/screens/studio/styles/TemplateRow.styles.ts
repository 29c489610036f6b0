import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.md,
    borderRadius: radii.row,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  scene: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'flex-end',
    width: '27%',
    minHeight: 92,
    paddingBottom: spacing.sm,
  },
  sky: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  grass: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    height: 24,
    backgroundColor: colors.grass,
  },
  texts: { flex: 1, gap: spacing.xxs, paddingVertical: spacing.lg, paddingLeft: spacing.cardGap },
});
