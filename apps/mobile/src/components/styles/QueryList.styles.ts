import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter },
  placeholder: { flexGrow: 1 },
});
