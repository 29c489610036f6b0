import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  options: { gap: spacing.sm },
  disc: { padding: spacing.sm, borderRadius: radii.round, backgroundColor: colors.tint },
});
