import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  photo: { width: 80, height: 80, borderRadius: radii.button },
  placeholder: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.tint },
  pin: { position: 'absolute', top: -spacing.xs, left: -spacing.sm },
});
