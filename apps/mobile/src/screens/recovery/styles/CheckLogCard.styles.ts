import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.cardGap },
  photo: { width: 58, height: 58, borderRadius: radii.button },
  texts: { flex: 1, alignItems: 'flex-start', justifyContent: 'center', gap: spacing.xs },
});
