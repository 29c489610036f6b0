import { StyleSheet } from 'react-native';
import { colors, radii, shadows } from '../../../constants/theme';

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
  cluster: { alignItems: 'center', justifyContent: 'center' },
  count: { position: 'absolute' },
});
