import { Image } from 'expo-image';
import { View } from 'react-native';

/** A decorative square image from `constants/art`. */
export function Sprite({ source, size }: { source: number; size: number }) {
  return (
    <View aria-hidden>
      <Image source={source} style={{ width: size, height: size }} />
    </View>
  );
}
