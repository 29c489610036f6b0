import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  layer: { position: 'absolute', width: '100%', height: '100%' },
  faded: { opacity: 0.35 },
});
