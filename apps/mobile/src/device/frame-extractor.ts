import { getThumbnailAsync } from 'expo-video-thumbnails';
import type { FrameExtractor } from '../types/device-services';

const MS_PER_SECOND = 1000;
const JPEG_QUALITY = 0.9;

export const frameExtractor: FrameExtractor = {
  getDurationSeconds: ({ duration }) => (duration ?? 0) / MS_PER_SECOND,

  async extractFrame(videoUri, timeSeconds) {
    const time = Math.round(timeSeconds * MS_PER_SECOND);
    const { uri } = await getThumbnailAsync(videoUri, { time, quality: JPEG_QUALITY });
    return uri;
  },
};
