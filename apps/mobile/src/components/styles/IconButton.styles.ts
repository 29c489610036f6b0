import { StyleSheet } from 'react-native';
import { colors, radii } from '../../constants/theme';

export const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  filled: { borderRadius: radii.round, backgroundColor: colors.primary },
});
