import { randomUUID } from 'node:crypto';
import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { MediaStore } from './media-store';

export function createDiskMediaStore(rootDirectory: string): MediaStore {
  const getPath = (key: string) => path.resolve(rootDirectory, key);

  return {
    async writeFile(key, content) {
      const filePath = getPath(key);
      const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
      await mkdir(path.dirname(filePath), { recursive: true });
      // The rename is atomic, so a reader never sees a partial file.
      await writeFile(temporaryPath, content, { flush: true });
      await rename(temporaryPath, filePath);
    },

    async openFile(key, range) {
      try {
        const file = await open(getPath(key));
        return file.createReadStream(range);
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
        throw error;
      }
    },

    deleteFile: (key) => rm(getPath(key), { force: true }),
  };
}
