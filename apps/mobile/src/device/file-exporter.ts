import { Directory, File, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import type { FileExporter, RemoteFile } from '../types/device-services';

const IS_WRITE_ONLY = true;

function getCacheDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

function clearCache(): void {
  const directory = getCacheDirectory();
  if (directory.exists) directory.delete();
}

/** The file stays until the next download, since Android apps read it after the share sheet closes. */
async function downloadFile({ url, name, headers }: RemoteFile): Promise<string> {
  clearCache();
  const directory = getCacheDirectory();
  directory.create();
  const file = await File.downloadFileAsync(url, new File(directory, name), { headers });
  return file.uri;
}

export const fileExporter: FileExporter = {
  async saveToGallery(file) {
    const permission = await requestPermissionsAsync(IS_WRITE_ONLY, []);
    if (!permission.granted) return 'permissionDenied';
    await Asset.create(await downloadFile(file));
    return 'saved';
  },

  async shareFile(file) {
    await shareAsync(await downloadFile(file), { mimeType: file.type });
  },

  clearCache,
};
