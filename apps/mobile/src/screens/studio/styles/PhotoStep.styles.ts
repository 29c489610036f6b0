import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../../constants/theme';

const TILE_MARGIN = spacing.xxs;
const TILE_BORDER_WIDTH = 3;

export const styles = StyleSheet.create({
  grid: { paddingHorizontal: spacing.gutter - TILE_MARGIN, paddingBottom: spacing.lg },
  sources: { gap: spacing.cardGap, paddingHorizontal: TILE_MARGIN, paddingVertical: spacing.sm },
  plantChips: { marginHorizontal: -spacing.gutter },
  tile: {
    aspectRatio: 1,
    margin: TILE_MARGIN,
    borderRadius: radii.photo,
    borderWidth: TILE_BORDER_WIDTH,
    borderColor: colors.transparent,
  },
  selectedTile: { borderColor: colors.primary },
  disabledTile: { opacity: 0.4 },
  photo: { flex: 1, borderRadius: radii.photo - TILE_BORDER_WIDTH },
  badge: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 28,
    minHeight: 28,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.inverse,
    backgroundColor: colors.scrim,
  },
  selectedBadge: { backgroundColor: colors.primary },
});
