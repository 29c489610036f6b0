import { StyleSheet } from 'react-native';
import { colors, shadows, spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  toolbar: { position: 'absolute', top: 0, width: '100%', zIndex: 1, pointerEvents: 'box-none' },
  bar: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    justifyContent: 'center',
    paddingHorizontal: 72,
    backgroundColor: colors.selected,
    boxShadow: shadows.raised,
    pointerEvents: 'none',
  },
  buttons: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xl,
    pointerEvents: 'box-none',
  },
});
