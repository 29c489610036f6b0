import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  container: { flexShrink: 1, maxWidth: '100%' },
  layer: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
});
