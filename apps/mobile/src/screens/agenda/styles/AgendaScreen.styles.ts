import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  views: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
  section: { gap: spacing.md, paddingTop: spacing.sm },
  row: { paddingBottom: spacing.sm },
  monthHeading: { paddingVertical: spacing.md },
});
