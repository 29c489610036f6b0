import { StyleSheet } from 'react-native';
import { sizes } from '../../constants/theme';

export const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  pressed: { opacity: 0.7, transform: [{ translateY: 1 }] },
});
