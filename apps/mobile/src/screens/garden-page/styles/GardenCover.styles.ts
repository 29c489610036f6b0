import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  cover: { marginHorizontal: -spacing.gutter, backgroundColor: colors.sky },
  meadow: { position: 'absolute', bottom: 0, width: '100%', height: '72%' },
  caption: {
    alignItems: 'flex-start',
    gap: spacing.xxs,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.scrim,
  },
});
