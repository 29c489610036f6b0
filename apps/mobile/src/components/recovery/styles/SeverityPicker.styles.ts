import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  scale: { flexDirection: 'row', gap: spacing.xs },
  level: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.input },
});
