import { createMediaStore } from '../../apps/api/src/adapters/media-store/create-media-store';
import { connectDatabase } from '../../apps/api/src/database/data-source';
import { exportTrainingPhotos } from '../../apps/api/src/features/community/training-photos/training-photo.service';
import type { Settings } from '../../apps/api/src/settings';

/** Copies the consented, confirmed photos of the server with `settings` into `directory`. */
export async function exportConfirmedPhotos(settings: Settings, directory: string): Promise<void> {
  const mediaStore = createMediaStore(settings);
  const dataSource = await connectDatabase(settings.DATABASE_URL);
  try {
    await exportTrainingPhotos(dataSource.manager, mediaStore, directory);
  } finally {
    await dataSource.destroy();
  }
}
