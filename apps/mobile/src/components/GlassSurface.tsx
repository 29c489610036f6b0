import { BlurView } from 'expo-blur';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors } from '../constants/theme';
import { styles } from './styles/GlassSurface.styles';

/** A glass circle or pill, sized by `style` and its children. */
export function GlassSurface({ style, children, ...viewProps }: ViewProps) {
  return (
    <View {...viewProps} style={[styles.surface, style]}>
      <View style={styles.backdrop}>
        <BlurView intensity={40} tint="light" style={StyleSheet.absoluteFill} />
        <LinearGradient
          colors={[colors.glassStart, colors.glassEnd]}
          start={{ x: 0.1, y: 0 }}
          end={{ x: 0.8, y: 1 }}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.gloss} />
      </View>
      {children}
    </View>
  );
}
