import sharp from 'sharp';
import { readLabeledPhotos } from '../../ai/photo-labels';

/** The species' first photo in the dev split, which the model was not trained on, as a JPEG. */
export async function readDevSplitPhoto(speciesName: string): Promise<Buffer> {
  const dataDirectory = process.env.DATA_DIR;
  if (!dataDirectory) throw new Error('DATA_DIR must name the directory that holds plant-photos');

  const photos = await readLabeledPhotos(dataDirectory, 'dev');
  const photo = photos.find(({ kind, species }) => kind === 'species' && species === speciesName);
  if (!photo) throw new Error(`the dev split has no photo of ${speciesName}`);
  return sharp(photo.path).jpeg({ quality: 95 }).toBuffer();
}
