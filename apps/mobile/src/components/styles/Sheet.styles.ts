import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.dialog,
    borderTopRightRadius: radii.dialog,
    backgroundColor: colors.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 44,
    height: 4,
    marginTop: spacing.md,
    borderRadius: radii.round,
    backgroundColor: colors.disabled,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.gutter,
    paddingRight: spacing.md,
  },
  title: { flex: 1 },
  content: { gap: spacing.lg, padding: spacing.gutter, paddingTop: spacing.sm },
});
