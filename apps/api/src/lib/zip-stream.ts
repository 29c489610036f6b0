import { addAbortSignal, type Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { ZipFile } from 'yazl';

export interface ZipEntry {
  name: string;
  content: Readable;
  shouldCompress: boolean;
}

/**
 * Reads one entry at a time, as fast as the result is consumed. A failing entry destroys the
 * result, so an incomplete archive never looks complete.
 */
export function createZipStream(entries: AsyncIterable<ZipEntry>): Readable {
  const zipFile = new ZipFile();
  const output = zipFile.outputStream as Readable;
  const abortController = new AbortController();
  output.once('close', () => abortController.abort());

  async function addEntries(): Promise<void> {
    for await (const { name, content, shouldCompress } of entries) {
      addAbortSignal(abortController.signal, content);
      zipFile.addReadStream(content, name, { compress: shouldCompress });
      await finished(content);
    }
    zipFile.end();
  }

  addEntries().catch((error: Error) => output.destroy(error));
  return output;
}
