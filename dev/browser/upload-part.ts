import type { LocalFile } from '@plotling/mobile/src/types/device-services';

export async function createUploadPart({ uri, name, type }: LocalFile): Promise<Blob> {
  const response = await fetch(uri);
  return new File([await response.blob()], name, { type });
}
