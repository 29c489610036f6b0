import { StartupError, type Settings } from '../../settings';
import { createDiskMediaStore } from './disk-media-store';
import type { MediaStore } from './media-store';
import { createS3MediaStore } from './s3-media-store';

export function createMediaStore(settings: Settings): MediaStore {
  const {
    S3_BUCKET_URL: bucketUrl,
    S3_ACCESS_KEY_ID: accessKeyId,
    S3_SECRET_ACCESS_KEY: secretAccessKey,
  } = settings;
  if (bucketUrl && accessKeyId && secretAccessKey) {
    const region = settings.S3_REGION;
    return createS3MediaStore({ bucketUrl, region, accessKeyId, secretAccessKey });
  }
  if (bucketUrl || accessKeyId || secretAccessKey) {
    throw new StartupError(
      'S3_BUCKET_URL, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY must be set together',
    );
  }
  return createDiskMediaStore(settings.MEDIA_DIR);
}
