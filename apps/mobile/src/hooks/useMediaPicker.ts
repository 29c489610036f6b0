import * as ImagePicker from 'expo-image-picker';
import { useState } from 'react';
import { Platform } from 'react-native';

const IOS_DISMISSAL_DURATION_MS = 500;

type MediaSource = 'camera' | 'library';
type PickerFailure = 'cameraDenied' | 'unreadable';

/** On iOS the picker resolves while it still slides away. Closing a sheet then freezes the app. */
async function waitForPickerDismissal(): Promise<void> {
  if (Platform.OS !== 'ios') return;
  await new Promise((resolve) => setTimeout(resolve, IOS_DISMISSAL_DURATION_MS));
}

/** Captures or picks assets. If `readAsset` throws, it skips that asset and sets `failure`. */
export function useMediaPicker(
  options: ImagePicker.ImagePickerOptions,
  readAsset: (asset: ImagePicker.ImagePickerAsset, source: MediaSource) => void | Promise<void>,
) {
  const [activeSource, setActiveSource] = useState<MediaSource | null>(null);
  const [failure, setFailure] = useState<PickerFailure | null>(null);

  async function pickMedia(source: MediaSource) {
    if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
      setFailure('cameraDenied');
      return;
    }

    setFailure(null);
    setActiveSource(source);
    try {
      const result =
        source === 'camera'
          ? await ImagePicker.launchCameraAsync(options)
          : await ImagePicker.launchImageLibraryAsync(options);
      await waitForPickerDismissal();
      for (const asset of result.assets ?? []) {
        try {
          await readAsset(asset, source);
        } catch {
          setFailure('unreadable');
        }
      }
    } catch {
      setFailure('unreadable');
    } finally {
      setActiveSource(null);
    }
  }

  return { pickMedia, activeSource, failure };
}

export type MediaPicker = ReturnType<typeof useMediaPicker>;
