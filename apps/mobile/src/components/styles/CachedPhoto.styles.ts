import { StyleSheet } from 'react-native';
import { colors } from '../../constants/theme';

export const styles = StyleSheet.create({
  photo: { backgroundColor: colors.track },
  missingPhoto: { alignItems: 'center', justifyContent: 'center' },
});
