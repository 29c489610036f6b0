import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { version } from '../../package.json';
import type { AppRelease } from '../types/device-services';

export const appRelease: AppRelease = {
  version,
  storeUrl: Platform.select({
    ios: Constants.expoConfig?.ios?.appStoreUrl,
    android: Constants.expoConfig?.android?.playStoreUrl,
  }),
};
