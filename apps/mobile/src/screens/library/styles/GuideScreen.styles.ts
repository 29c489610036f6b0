import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  mistake: { gap: spacing.sm, borderColor: colors.tape, backgroundColor: colors.note },
});
