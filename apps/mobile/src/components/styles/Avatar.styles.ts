import { StyleSheet } from 'react-native';
import { radii } from '../../constants/theme';

export const styles = StyleSheet.create({
  avatar: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});
