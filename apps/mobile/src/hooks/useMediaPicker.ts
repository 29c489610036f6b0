import { useRoute } from '@react-navigation/native';
import * as ImagePicker from 'expo-image-picker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';
import {
  clearPendingMedia,
  removePickerLaunch,
  storePickerLaunch,
  usePendingMediaStore,
  type MediaSource,
} from '../stores/pending-media-store';
import { useAppNavigation } from './useAppNavigation';

const IOS_DISMISSAL_DURATION_MS = 500;

type PickerFailure = 'cameraDenied' | 'unreadable';

/** On iOS the picker resolves while it still slides away. Closing a sheet then freezes the app. */
async function waitForPickerDismissal(): Promise<void> {
  if (Platform.OS !== 'ios') return;
  await new Promise((resolve) => setTimeout(resolve, IOS_DISMISSAL_DURATION_MS));
}

/**
 * Captures or picks assets. If `readAsset` throws, it skips that asset and sets `failure`.
 * Use one picker a screen: a result that outlives the process goes to the screen's first picker.
 */
export function useMediaPicker(
  options: ImagePicker.ImagePickerOptions,
  readAsset: (asset: ImagePicker.ImagePickerAsset, source: MediaSource) => void | Promise<void>,
) {
  const navigation = useAppNavigation();
  const { key: routeKey } = useRoute();
  const [activeSource, setActiveSource] = useState<MediaSource | null>(null);
  const [failure, setFailure] = useState<PickerFailure | null>(null);

  async function readAssets(assets: ImagePicker.ImagePickerAsset[], source: MediaSource) {
    for (const asset of assets) {
      try {
        await readAsset(asset, source);
      } catch {
        setFailure('unreadable');
      }
    }
  }

  const readPendingMedia = useEffectEvent(() => {
    const { pendingMedia } = usePendingMediaStore.getState();
    if (pendingMedia?.routeKey !== routeKey) return;
    clearPendingMedia();
    void readAssets(pendingMedia.assets, pendingMedia.source);
  });
  // eslint-disable-next-line react-hooks/set-state-in-effect -- only an unreadable asset sets state
  useEffect(() => readPendingMedia(), []);

  async function pickMedia(source: MediaSource) {
    if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
      setFailure('cameraDenied');
      return;
    }

    setFailure(null);
    setActiveSource(source);
    try {
      await storePickerLaunch({ navigationState: navigation.getState(), routeKey, source });
      const result =
        source === 'camera'
          ? await ImagePicker.launchCameraAsync(options)
          : await ImagePicker.launchImageLibraryAsync(options);
      await waitForPickerDismissal();
      await readAssets(result.assets ?? [], source);
    } catch {
      setFailure('unreadable');
    } finally {
      setActiveSource(null);
      await removePickerLaunch();
    }
  }

  return { pickMedia, activeSource, failure };
}

export type MediaPicker = ReturnType<typeof useMediaPicker>;
