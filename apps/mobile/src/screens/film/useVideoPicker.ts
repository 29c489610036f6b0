import { FILM_LIMITS } from '@plotling/contract';
import type { ImagePickerAsset, ImagePickerOptions } from 'expo-image-picker';
import { useDeviceServices } from '../../hooks/useDeviceServices';
import { useMediaPicker } from '../../hooks/useMediaPicker';

export interface LocalVideo {
  uri: string;
  durationSeconds: number;
}

const PICKER_OPTIONS: ImagePickerOptions = {
  mediaTypes: 'videos',
  videoMaxDuration: FILM_LIMITS.durationSeconds,
};

export function useVideoPicker(onPicked: (video: LocalVideo) => void) {
  const { frameExtractor } = useDeviceServices();

  return useMediaPicker(PICKER_OPTIONS, (asset: ImagePickerAsset) => {
    const durationSeconds = frameExtractor.getDurationSeconds(asset);
    if (durationSeconds <= 0) throw new Error(`video ${asset.uri} has no duration`);
    onPicked({ uri: asset.uri, durationSeconds });
  });
}
