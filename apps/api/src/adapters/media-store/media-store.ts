import type { Readable } from 'node:stream';

/** Keys are relative paths that the server generates; they never contain user input. */
export interface MediaStore {
  writeFile(key: string, content: Buffer): Promise<void>;
  /** Resolves to null when no file has the key. */
  openFile(key: string): Promise<Readable | null>;
  /** Succeeds when no file has the key. */
  deleteFile(key: string): Promise<void>;
}
