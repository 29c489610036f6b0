import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';

export interface LabeledPhoto {
  path: string;
  kind: 'species' | 'problem' | 'unknown' | 'not-plant';
  species: string | null;
  /** A problem code, `healthy`, or null when the condition is not labeled. */
  problemCode: string | null;
  source: string;
}

interface LabelRow {
  file: string;
  split: string;
  kind: LabeledPhoto['kind'];
  scientific_name: string;
  problem: string;
  source: string;
}

/** Returns the photos of `split` in the row order of `plant-photos/labels.csv`. */
export async function readLabeledPhotos(
  dataDirectory: string,
  split: 'train' | 'dev',
): Promise<LabeledPhoto[]> {
  const photoDirectory = join(dataDirectory, 'plant-photos');
  const csv = await readFile(join(photoDirectory, 'labels.csv'));
  return parse<LabelRow>(csv, { columns: true })
    .filter((row) => row.split === split)
    .map((row) => ({
      path: join(photoDirectory, row.file),
      kind: row.kind,
      species: row.scientific_name || null,
      problemCode: row.problem.toLowerCase().replaceAll(' ', '-') || null,
      source: row.source,
    }));
}
