import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import {
  encodePhoto,
  readPixelCount,
} from '../../apps/api/src/features/account/media/photo-encoding';
import { ApiError } from '../../apps/api/src/lib/api-error';
import type { Measurement } from './measurement';
import { measurePassCount } from './report';

const UPRIGHT_FILE_NAME = 'orientation-1.jpg';
// The eight files show one scene with a different digit each; any flip differs by far more.
const MAX_MEAN_PIXEL_DIFFERENCE = 5;

/** Runs real phone photos through the server's photo encoding. */
export async function evaluatePhonePhotos(dataDirectory: string): Promise<Measurement[]> {
  const directory = path.join(dataDirectory, 'phone-photos');
  const fileNames = await readdir(directory);
  const encodeFile = async (name: string) => {
    const upload = await readFile(path.join(directory, name));
    // As in the upload route, this step refuses a format.
    await readPixelCount(upload);
    return (await encodePhoto(upload)).full;
  };
  const upright = await encodeFile(UPRIGHT_FILE_NAME);

  return [
    await measureFiles(
      'EXIF orientations upright',
      fileNames.filter((name) => name.startsWith('orientation-')),
      async (name) =>
        (await compareImages(await encodeFile(name), upright)) <= MAX_MEAN_PIXEL_DIFFERENCE,
    ),
    await measureFiles(
      'photos without GPS or other metadata',
      fileNames.filter((name) => !name.endsWith('.heic')),
      async (name) => {
        const { exif, xmp, iptc } = await sharp(await encodeFile(name)).metadata();
        return !exif && !xmp && !iptc;
      },
    ),
    await measureFiles(
      'HEIC files refused by name',
      fileNames.filter((name) => name.endsWith('.heic')),
      (name) =>
        encodeFile(name).then(
          () => false,
          (error) => error instanceof ApiError && error.code === 'photoIsHeic',
        ),
    ),
  ];
}

async function measureFiles(
  name: string,
  fileNames: string[],
  checkFile: (fileName: string) => Promise<boolean>,
): Promise<Measurement> {
  return measurePassCount(name, await Promise.all(fileNames.map(checkFile)));
}

/** Mean absolute difference of 16×16 grayscale reductions, from 0 to 255. */
async function compareImages(first: Buffer, second: Buffer): Promise<number> {
  const reduceImage = (image: Buffer) =>
    sharp(image).resize(16, 16, { fit: 'fill' }).grayscale().raw().toBuffer();
  const [firstPixels, secondPixels] = await Promise.all([reduceImage(first), reduceImage(second)]);
  const differences = firstPixels.map((value, index) =>
    Math.abs(value - secondPixels.readUInt8(index)),
  );
  return differences.reduce((sum, difference) => sum + difference, 0) / differences.length;
}
