import { beforeEach, expect, jest, test } from '@jest/globals';
import { File } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { apiClient, createAuthorizedRequest } from '../services/api-client';
import { useSessionStore } from '../stores/session-store';
import { fileExporter } from './file-exporter';

jest.mock('expo-sharing');

const VIDEO = { url: 'https://api.plotling.test/video.mp4', name: 'reel.mp4', type: 'video/mp4' };
const LOCAL_URI = expect.stringMatching(/\/exports\/reel\.mp4$/);

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, file) => file);
  jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted: true });
});

test('saves the downloaded file to the gallery', async () => {
  expect(await fileExporter.saveToGallery(VIDEO)).toBe('saved');
  expect(Asset.create).toHaveBeenCalledWith(LOCAL_URI);
});

test('asks for write access only', async () => {
  await fileExporter.saveToGallery(VIDEO);

  expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
});

test('downloads nothing when the permission is denied', async () => {
  jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted: false });

  expect(await fileExporter.saveToGallery(VIDEO)).toBe('permissionDenied');
  expect(File.downloadFileAsync).not.toHaveBeenCalled();
});

test('shares the downloaded file with its MIME type', async () => {
  await fileExporter.shareFile(VIDEO);

  expect(shareAsync).toHaveBeenCalledWith(LOCAL_URI, { mimeType: 'video/mp4' });
});

test("downloads an API path with the session's Authorization header", async () => {
  apiClient.defaults.baseURL = 'https://api.plotling.test';
  useSessionStore.setState({ token: 'session-token' });

  await fileExporter.shareFile({
    ...createAuthorizedRequest('/me/export'),
    name: 'export.zip',
    type: 'application/zip',
  });

  expect(File.downloadFileAsync).toHaveBeenCalledWith(
    'https://api.plotling.test/me/export',
    expect.any(File),
    { headers: { Authorization: 'Bearer session-token' } },
  );
});

test('clearing the cache deletes the last download', async () => {
  await fileExporter.shareFile(VIDEO);
  const [, downloadedFile] = jest.mocked(File.downloadFileAsync).mock.lastCall;
  downloadedFile.create();

  fileExporter.clearCache();

  expect(downloadedFile.exists).toBe(false);
});
