import type { ImagePickerOptions } from 'expo-image-picker';
import { readCaptureTime } from '../utils/exif';
import { createLocalPhoto, type LocalPhoto } from '../utils/local-photo';
import { useMediaPicker } from './useMediaPicker';

/** Takes or picks photos and resizes each. Render the result in `PhotoSourceButtons`. */
export function usePhotoPicker(onPicked: (photo: LocalPhoto) => void, selectionLimit = 1) {
  const options: ImagePickerOptions = {
    mediaTypes: 'images',
    exif: true,
    allowsMultipleSelection: selectionLimit > 1,
    orderedSelection: selectionLimit > 1,
    selectionLimit,
  };
  return useMediaPicker(options, async ({ uri, exif, mimeType }, source) => {
    const now = new Date();
    // Resizing drops the metadata, so the capture time is read first.
    const takenAt = source === 'camera' ? now.toISOString() : readCaptureTime(exif ?? {}, now);
    onPicked(await createLocalPhoto(uri, { takenAt, mimeType }));
  });
}
