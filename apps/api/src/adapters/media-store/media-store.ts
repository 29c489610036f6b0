import type { Readable } from 'node:stream';

/** Byte offsets within the file. Both are inclusive, as in HTTP. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Keys are relative paths that the server generates; they never contain user input. */
export interface MediaStore {
  writeFile(key: string, content: Buffer): Promise<void>;
  /** Resolves to null when no file has the key. */
  openFile(key: string, range?: ByteRange): Promise<Readable | null>;
  /** Succeeds when no file has the key. */
  deleteFile(key: string): Promise<void>;
}
