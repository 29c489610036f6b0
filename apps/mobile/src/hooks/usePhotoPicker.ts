import * as ImagePicker from 'expo-image-picker';
import { useState } from 'react';
import { readCaptureTime } from '../utils/exif';
import { createLocalPhoto, type LocalPhoto } from '../utils/local-photo';

type PhotoSource = 'camera' | 'library';
type PickerFailure = 'cameraDenied' | 'unreadable';

const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: 'images', exif: true };

async function launchPicker(source: PhotoSource): Promise<LocalPhoto | null> {
  const result =
    source === 'camera'
      ? await ImagePicker.launchCameraAsync(PICKER_OPTIONS)
      : await ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS);
  const asset = result.assets?.[0];
  if (!asset) return null;

  // Resizing drops the metadata, so the capture time is read first.
  return createLocalPhoto(asset.uri, readCaptureTime(asset.exif ?? {}, new Date()));
}

/** Takes or picks one photo and resizes it. Render the result in `PhotoSourceButtons`. */
export function usePhotoPicker(onPicked: (photo: LocalPhoto) => void) {
  const [activeSource, setActiveSource] = useState<PhotoSource | null>(null);
  const [failure, setFailure] = useState<PickerFailure | null>(null);

  async function pickPhoto(source: PhotoSource) {
    if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
      setFailure('cameraDenied');
      return;
    }

    setFailure(null);
    setActiveSource(source);
    try {
      const photo = await launchPicker(source);
      if (photo) onPicked(photo);
    } catch {
      setFailure('unreadable');
    } finally {
      setActiveSource(null);
    }
  }

  return { pickPhoto, activeSource, failure };
}

export type PhotoPicker = ReturnType<typeof usePhotoPicker>;
