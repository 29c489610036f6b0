import { StyleSheet } from 'react-native';
import { colors, radii, shadows, sizes } from '../../constants/theme';

export const styles = StyleSheet.create({
  surface: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    boxShadow: shadows.glass,
  },
  backdrop: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    overflow: 'hidden',
    borderRadius: radii.round,
    borderWidth: sizes.border,
    borderColor: colors.glassRim,
  },
  gloss: {
    position: 'absolute',
    top: '17%',
    left: 7,
    width: 14,
    height: 5,
    borderRadius: radii.round,
    backgroundColor: colors.inverse,
    transform: [{ rotate: '-42deg' }],
  },
});
