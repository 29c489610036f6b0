import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  button: { alignSelf: 'center' },
  scrim: { flex: 1, backgroundColor: colors.scrim },
  menu: {
    position: 'absolute',
    top: 0,
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
});
