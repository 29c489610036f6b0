import type { Readable } from 'node:stream';
import type { ByteRange } from '../../../adapters/media-store/media-store';
import type { AppContext } from '../../../context';
import { ApiError, createNotFoundError } from '../../../lib/api-error';

export function writeMediaFile(
  { adapters }: AppContext,
  key: string,
  content: Buffer,
): Promise<void> {
  return adapters.mediaStore.writeFile(key, content).catch(throwStoreError);
}

export async function openMediaFile(
  { adapters }: AppContext,
  key: string,
  range?: ByteRange,
): Promise<Readable> {
  const stream = await adapters.mediaStore.openFile(key, range).catch(throwStoreError);
  if (!stream) throw createNotFoundError('file', key);
  return stream;
}

function throwStoreError(cause: unknown): never {
  throw new ApiError('mediaStoreUnavailable', 'the media store is unreachable', { cause });
}
