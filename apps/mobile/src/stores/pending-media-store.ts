// Android may end the app while the camera or the library is open, and keeps only their result.
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { NavigationState } from '@react-navigation/native';
import { getPendingResultAsync, type ImagePickerAsset } from 'expo-image-picker';
import { create } from 'zustand';

const STORAGE_KEY = 'plotling.pickerLaunch';

export type MediaSource = 'camera' | 'library';

interface PickerLaunch {
  navigationState: NavigationState;
  /** The screen that opened the picker. */
  routeKey: string;
  source: MediaSource;
}

type PendingMedia = PickerLaunch & { assets: ImagePickerAsset[] };

export const usePendingMediaStore = create<{ pendingMedia: PendingMedia | null }>(() => ({
  pendingMedia: null,
}));

export function storePickerLaunch(launch: PickerLaunch): Promise<void> {
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(launch));
}

export function removePickerLaunch(): Promise<void> {
  return AsyncStorage.removeItem(STORAGE_KEY);
}

export async function restorePendingMedia(): Promise<void> {
  const storedLaunch = await AsyncStorage.getItem(STORAGE_KEY);
  if (!storedLaunch) return;
  await removePickerLaunch();

  const result = await getPendingResultAsync();
  if (!result || !('assets' in result) || !result.assets) return;
  const launch = JSON.parse(storedLaunch) as PickerLaunch;
  usePendingMediaStore.setState({ pendingMedia: { ...launch, assets: result.assets } });
}

export function clearPendingMedia(): void {
  usePendingMediaStore.setState({ pendingMedia: null });
}
