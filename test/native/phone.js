// The state of the simulated phone. The native module mocks in `modules/` read and write it.
import { DeviceEventEmitter } from 'react-native';

function createInitialState() {
  return {
    isConnected: true,
    lastLink: null,
    /** By `camera`, `galleryWrite` or `notifications`: `granted` or `denied`, once it was requested. */
    permissions: {},
    /** The user's answer to each permission prompt. */
    promptAnswer: 'granted',
    keychain: new Map(),
    /** What the camera or the library returns; null when the user cancels. */
    pickerAssets: null,
    /** The camera or the library stays open, and never returns to this process. */
    isPickerBlocked: false,
    /** What Android delivers to a process that it restarted behind the picker. */
    pendingPickerAssets: null,
    /** By URI: `{ width, height }` of each decodable image, and `duration` too for a video. */
    mediaFiles: new Map(),
    galleryUris: [],
    sharedItems: [],
    scheduledNotifications: new Map(),
    notificationChannelIds: new Set(),
    lastNotificationResponse: null,
    backgroundTaskNames: new Set(),
    /** Each page opened in the system browser, as `{ url, redirect(url) }`. */
    browserTabs: [],
  };
}

export const phone = createInitialState();

export function resetPhone() {
  Object.assign(phone, createInitialState());
}

/** Stores a photo on the phone, and returns it as a picker asset. */
export function createPhotoAsset(overrides) {
  const asset = {
    uri: `file:///cache/ImagePicker/${phone.mediaFiles.size}`,
    type: 'image',
    mimeType: 'image/jpeg',
    width: 4032,
    height: 3024,
    ...overrides,
  };
  phone.mediaFiles.set(asset.uri, asset);
  return asset;
}

export function createVideoAsset(durationSeconds) {
  return createPhotoAsset({
    type: 'video',
    mimeType: 'video/mp4',
    duration: durationSeconds * 1000,
  });
}

/** Before `openApp`, this is the link that launches the app. */
export function emitLink(url) {
  phone.lastLink = url;
  DeviceEventEmitter.emit('url', { url });
}

export function emitAppState(state) {
  DeviceEventEmitter.emit('appStateDidChange', { app_state: state });
}
