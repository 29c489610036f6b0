import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  notice: { alignItems: 'center', paddingBottom: spacing.sm, paddingHorizontal: spacing.sm },
});
