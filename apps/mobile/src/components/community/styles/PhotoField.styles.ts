import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { width: 80, height: 80, borderRadius: radii.button },
  addButton: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: sizes.border,
    borderStyle: 'dashed',
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
  removeBadge: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.outline,
  },
  fullBleed: { marginHorizontal: -spacing.gutter },
});
