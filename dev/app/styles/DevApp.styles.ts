import { StyleSheet } from 'react-native';
import { colors, spacing } from '@plotling/mobile/src/constants/theme';

export const styles = StyleSheet.create({
  root: { flex: 1 },
  notice: {
    position: 'absolute',
    bottom: 0,
    alignSelf: 'center',
    paddingHorizontal: spacing.sm,
    fontSize: 11,
    color: colors.text,
    backgroundColor: colors.reward,
    pointerEvents: 'none',
  },
});
