import { StyleSheet } from 'react-native';
import { colors, radii } from '../../../constants/theme';

export const styles = StyleSheet.create({
  day: {
    minHeight: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    borderWidth: 2,
    borderColor: colors.transparent,
  },
  activeDay: { backgroundColor: colors.careTint },
  today: { borderColor: colors.primary },
});
