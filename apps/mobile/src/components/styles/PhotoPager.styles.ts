import { StyleSheet } from 'react-native';
import { colors, radii } from '../../constants/theme';

export const styles = StyleSheet.create({
  frame: {
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radii.photo,
    backgroundColor: colors.muted,
  },
  photo: { width: '100%', height: '100%' },
  pager: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
