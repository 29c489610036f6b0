import { VIDEO_ASPECT_RATIO } from '@plotling/contract';
import { StyleSheet } from 'react-native';
import { radii } from '../../../constants/theme';

export const styles = StyleSheet.create({
  poster: {
    alignSelf: 'center',
    width: 90,
    aspectRatio: VIDEO_ASPECT_RATIO,
    borderRadius: radii.button,
  },
});
