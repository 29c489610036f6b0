import type { ComponentType } from 'react';
import type { MapRenderer } from './map-view';

export interface TokenStore {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface LocalFile {
  uri: string;
  name: string;
  /** MIME type. */
  type: string;
}

export interface DatePickerProps {
  isVisible: boolean;
  title: string;
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm(value: Date): void;
  onCancel(): void;
}

export interface FrameExtractor {
  /** Takes an asset from expo-image-picker. Returns 0 when the picker could not read it. */
  getDurationSeconds(video: { duration?: number | null }): number;
  /** Returns the URI of an upright image. */
  extractFrame(videoUri: string, timeSeconds: number): Promise<string>;
}

export interface RemoteFile extends Omit<LocalFile, 'uri'> {
  url: string;
  headers?: Record<string, string>;
}

/** Saving and sharing download the file first, and reject if that fails. */
export interface FileExporter {
  saveToGallery(file: RemoteFile): Promise<'saved' | 'permissionDenied'>;
  /** Opens the system's share sheet. */
  shareFile(file: RemoteFile): Promise<void>;
  /** Deletes the app's own copy of the last download. */
  clearCache(): void;
}

/** `requestable` means not granted, and the system will still show its prompt. */
export type NotificationPermission = 'granted' | 'requestable' | 'denied';

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  deliverAt: Date;
}

export interface NotificationService {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Replaces a scheduled notification with the same `id`. */
  schedule(notification: LocalNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  /** Also reports the tap that launched the app. Returns the function that unsubscribes. */
  subscribeToTaps(listener: () => void): () => void;
}

export interface AppRelease {
  version: string;
  /** The app's page in the phone's store, if the build names one. */
  storeUrl: string | undefined;
}

/** Everything that an entry point hands to `<App>`. */
export interface DeviceServices {
  apiUrl: string;
  appRelease: AppRelease;
  /** The beginnings of the links that open a screen. */
  linkPrefixes: string[];
  tokenStore: TokenStore;
  /** Opens the system's share sheet. */
  shareLink(url: string): Promise<void>;
  fileExporter: FileExporter;
  frameExtractor: FrameExtractor;
  notifications: NotificationService;
  /** Returns the value to append to a `FormData` in order to upload `file`. */
  createUploadPart(file: LocalFile): Promise<Blob>;
  mapRenderer: MapRenderer;
  DatePicker: ComponentType<DatePickerProps>;
}
