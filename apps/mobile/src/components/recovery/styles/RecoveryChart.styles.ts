import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  chart: { gap: spacing.xs },
  dates: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
