import { APP_SCHEME } from '@plotling/contract';
import type { DeviceServices } from '../types/device-services';
import { readApiUrl } from './api-url';
import { appRelease } from './app-release';
import { DatePicker } from './DatePicker';
import { fileExporter } from './file-exporter';
import { frameExtractor } from './frame-extractor';
import { MapboxView } from './MapboxView';
import { notifications } from './notifications';
import { shareLink } from './share-link';
import { tokenStore } from './token-store';
import { createUploadPart } from './upload-part';

export const deviceServices: DeviceServices = {
  apiUrl: readApiUrl(),
  appRelease,
  linkPrefixes: [`${APP_SCHEME}://`],
  tokenStore,
  shareLink,
  fileExporter,
  frameExtractor,
  notifications,
  createUploadPart,
  mapRenderer: { requiresAccessToken: true, MapView: MapboxView },
  DatePicker,
};
