import { StyleSheet } from 'react-native';
import { colors, radii } from '../../../constants/theme';

export const styles = StyleSheet.create({
  unreadMark: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: 16,
    height: 16,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.inverse,
    backgroundColor: colors.danger,
    pointerEvents: 'none',
  },
});
