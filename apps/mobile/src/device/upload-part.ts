import type { LocalFile } from '../types/device-services';

/** React Native's `FormData` streams a `{uri, name, type}` object from disk in place of a Blob. */
export async function createUploadPart(file: LocalFile): Promise<Blob> {
  return file as unknown as Blob;
}
