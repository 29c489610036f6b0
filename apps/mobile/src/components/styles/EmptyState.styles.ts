import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.gutter,
    // Invisible on a page; on a scene's grass it forms a card.
    borderRadius: radii.card,
    backgroundColor: colors.page,
  },
  actions: { alignSelf: 'stretch', gap: spacing.lg, marginTop: spacing.md },
});
