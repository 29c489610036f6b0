import { readApiUrl } from '@plotling/mobile/src/device/api-url';
import { appRelease } from '@plotling/mobile/src/device/app-release';
import type { DeviceServices } from '@plotling/mobile/src/types/device-services';
import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { createElement } from 'react';
import { DevApp } from '../app/DevApp';
import { DatePicker } from './DatePicker';
import { fileExporter } from './file-exporter';
import { frameExtractor } from './frame-extractor';
import { notifications } from './notifications';
import { shareLink } from './share-link';
import { OutlineMapView } from './OutlineMapView';
import { API_URL_KEY } from './storage-keys';
import { tokenStore } from './token-store';
import { createUploadPart } from './upload-part';

// In the sign-in pop-up, this hands the redirect to the window that opened it.
maybeCompleteAuthSession();

const apiUrlOverride = localStorage.getItem(API_URL_KEY);

const services: DeviceServices = {
  apiUrl: apiUrlOverride ?? readApiUrl(),
  appRelease,
  linkPrefixes: [],
  tokenStore,
  shareLink,
  fileExporter,
  frameExtractor,
  notifications,
  createUploadPart,
  mapRenderer: { requiresAccessToken: false, MapView: OutlineMapView },
  DatePicker,
};

registerRootComponent(() =>
  createElement(DevApp, { services, usesDevServer: apiUrlOverride === null }),
);
