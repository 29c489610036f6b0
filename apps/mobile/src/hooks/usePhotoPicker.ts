import type { ImagePickerOptions } from 'expo-image-picker';
import { readCaptureTime } from '../utils/exif';
import { createLocalPhoto, type LocalPhoto } from '../utils/local-photo';
import { useMediaPicker } from './useMediaPicker';

const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: 'images', exif: true };

/** Takes or picks one photo and resizes it. Render the result in `PhotoSourceButtons`. */
export function usePhotoPicker(onPicked: (photo: LocalPhoto) => void) {
  return useMediaPicker(PICKER_OPTIONS, async (asset) => {
    // Resizing drops the metadata, so the capture time is read first.
    const takenAt = readCaptureTime(asset.exif ?? {}, new Date());
    onPicked(await createLocalPhoto(asset.uri, takenAt));
  });
}
