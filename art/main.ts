import { mkdir, writeFile } from 'node:fs/promises';
import { format, resolveConfig } from 'prettier';
import { listFiles, renderIndexedImages, renderStandaloneImages } from './catalog';
import { INDEX_MODULE_PATH, printIndexModule } from './index-module';

async function writeOutput(path: string, contents: Buffer | string): Promise<void> {
  const url = new URL(`../${path}`, import.meta.url);
  await mkdir(new URL('.', url), { recursive: true });
  await writeFile(url, contents);
}

const indexedImages = renderIndexedImages();
const files = [...listFiles(indexedImages), ...renderStandaloneImages()];
await Promise.all(files.map(async (file) => writeOutput(file.path, await file.toBuffer())));

const prettierOptions = { ...(await resolveConfig(import.meta.url)), parser: 'typescript' };
await writeOutput(
  INDEX_MODULE_PATH,
  await format(printIndexModule(indexedImages), prettierOptions),
);

console.log(`Wrote ${files.length} images and ${INDEX_MODULE_PATH}`);
