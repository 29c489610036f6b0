import Constants from 'expo-constants';

export function readApiUrl(): string {
  const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof apiUrl !== 'string') {
    throw new Error('extra.apiUrl is missing from the app config: set PUBLIC_URL for the build');
  }
  return apiUrl;
}
