import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  plant: { position: 'absolute' },
  greeting: { position: 'absolute', bottom: '10%', width: '100%', alignItems: 'center' },
});
