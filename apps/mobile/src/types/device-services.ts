import type { ComponentType } from 'react';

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

/** Everything that an entry point hands to `<App>`. */
export interface DeviceServices {
  apiUrl: string;
  tokenStore: TokenStore;
  /** Returns the value to append to a `FormData` in order to upload `file`. */
  createUploadPart(file: LocalFile): Promise<Blob>;
  DatePicker: ComponentType<DatePickerProps>;
}
