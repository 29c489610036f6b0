import type { StorageUsage } from '@plotling/contract';
import type { AppContext } from '../../../context';
import { ApiError } from '../../../lib/api-error';
import { StorageUsageEntity } from './storage-usage.entity';

const BYTES_PER_MB = 1_000_000;

export async function getStorageUsage(
  { database, settings }: AppContext,
  userId: string,
): Promise<StorageUsage> {
  const usage = await database.findOneBy(StorageUsageEntity, { userId });
  return {
    usedBytes: Number(usage?.byteCount ?? 0),
    quotaBytes: settings.MEDIA_QUOTA_MB * BYTES_PER_MB,
  };
}

/** Call it before the work that makes a file. Work that has started may finish above the quota. */
export async function assertStorageAvailable(context: AppContext, userId: string): Promise<void> {
  const { usedBytes, quotaBytes } = await getStorageUsage(context, userId);
  if (usedBytes >= quotaBytes) {
    throw new ApiError('storageFull', `media uses ${usedBytes} bytes; the quota is ${quotaBytes}`);
  }
}
