import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  name: { alignItems: 'center', paddingTop: spacing.xxs, paddingBottom: 48, paddingHorizontal: 44 },
  portrait: {
    position: 'absolute',
    bottom: '18%',
    width: '100%',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
