import type { FileExporter, RemoteFile } from '@plotling/mobile/src/types/device-services';

async function downloadFile({ url, name, headers }: RemoteFile): Promise<void> {
  const response = await fetch(url, { headers });
  if (!response.ok) throw new Error(`download of ${name} failed with status ${response.status}`);

  const link = document.createElement('a');
  link.href = URL.createObjectURL(await response.blob());
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** A browser has no gallery or share sheet, so both actions download the file. */
export const fileExporter: FileExporter = {
  async saveToGallery(file) {
    await downloadFile(file);
    return 'saved';
  },
  shareFile: downloadFile,
  // `downloadFile` keeps no copy.
  clearCache() {},
};
