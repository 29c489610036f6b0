import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  cell: {
    minWidth: 0,
    minHeight: 46,
    alignItems: 'center',
    justifyContent: 'flex-start',
    paddingTop: spacing.xxs,
    borderRadius: radii.input,
    borderWidth: 2,
    borderColor: colors.transparent,
  },
  waterCell: { backgroundColor: colors.waterTint },
  careCell: { backgroundColor: colors.careTint },
  projectedCell: { borderColor: colors.waterTint },
  selectedCell: { borderColor: colors.primary },
  date: { paddingHorizontal: spacing.xs, borderRadius: radii.round },
  today: { backgroundColor: colors.primary },
  symbols: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 3 },
  markers: { gap: 1 },
  marker: { width: 7, height: 7, borderRadius: radii.round },
  waterMarker: { backgroundColor: colors.water },
  careMarker: { borderRadius: 1, backgroundColor: colors.care },
  projectedMarker: { borderWidth: sizes.border, borderColor: colors.water },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
