import { readAsUpload } from '../../ai/eval/recognizer-runner';
import { type LabeledPhoto, readDevPhotos } from '../../ai/photo-labels';

/** The first `count` matching photos of the dev split, which the model was not trained on. */
export async function readDevSplitPhotos(
  isMatch: (photo: LabeledPhoto) => boolean,
  count: number,
): Promise<Buffer[]> {
  const dataDirectory = process.env.DATA_DIR;
  if (!dataDirectory) throw new Error('DATA_DIR must name the directory that holds plant-photos');

  const photos = (await readDevPhotos(dataDirectory)).filter(isMatch).slice(0, count);
  if (photos.length < count) throw new Error(`${photos.length} photos match, expected ${count}`);
  return Promise.all(photos.map(({ path }) => readAsUpload(path)));
}

export async function readDevSplitPhoto(speciesName: string): Promise<Buffer> {
  const [photo] = await readDevSplitPhotos(
    ({ kind, species }) => kind === 'species' && species === speciesName,
    1,
  );
  return photo as Buffer;
}
