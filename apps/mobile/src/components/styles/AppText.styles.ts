import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});
