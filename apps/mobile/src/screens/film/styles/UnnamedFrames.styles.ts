import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.33%', padding: spacing.xs },
  photo: { width: '100%', aspectRatio: 1, borderRadius: radii.button },
});
