import { VIDEO_ASPECT_RATIO } from '@plotling/contract';
import { StyleSheet } from 'react-native';
import { colors, radii, shadows, spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    width: 252,
    maxWidth: '100%',
    aspectRatio: VIDEO_ASPECT_RATIO,
    borderRadius: radii.photo,
    overflow: 'hidden',
  },
  layer: { position: 'absolute', width: '100%', height: '100%' },
  // The padding centers the disc on the poster's photo.
  playButton: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingTop: '44%' },
  playDisc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 64,
    height: 64,
    // Centers the triangle optically.
    paddingLeft: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.glassStart,
    boxShadow: shadows.glass,
  },
});
