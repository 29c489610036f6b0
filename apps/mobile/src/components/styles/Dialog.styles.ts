import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  dialog: { flexGrow: 0, borderRadius: radii.dialog, backgroundColor: colors.sheet },
  content: { gap: spacing.lg, padding: spacing.section },
  message: { marginBottom: spacing.sm },
});
