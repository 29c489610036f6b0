import { StyleSheet } from 'react-native';
import { colors, radii, shadows } from '@plotling/mobile/src/constants/theme';

export const styles = StyleSheet.create({
  home: {
    width: 16,
    height: 16,
    borderRadius: radii.round,
    borderWidth: 3,
    borderColor: colors.inverse,
    backgroundColor: colors.water,
    boxShadow: shadows.raised,
    pointerEvents: 'none',
  },
  marker: { alignItems: 'center', justifyContent: 'center' },
  text: { position: 'absolute' },
});
