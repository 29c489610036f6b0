import { readFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';

const labelRowSchema = z.object({
  file: z.string().min(1),
  scientific_name: z.string(),
  source: z.string().min(1),
  split: z.enum(['train', 'dev']).default('train'),
  kind: z.enum(['species', 'problem', 'unknown', 'not-plant']).default('species'),
  problem: z.string().default(''),
});

type LabelRow = z.infer<typeof labelRowSchema>;

export interface LabeledPhoto {
  path: string;
  kind: LabelRow['kind'];
  species: string | null;
  /** A problem code, `healthy`, or null when the condition is not labeled. */
  problemCode: string | null;
  /** A data set or a photographer. Cross-validation leaves out one source at a time. */
  source: string;
}

/** Returns the photos of `split` in the row order of `<photoDirectory>/labels.csv`. */
export async function readLabeledPhotos(
  photoDirectory: string,
  split: LabelRow['split'],
): Promise<LabeledPhoto[]> {
  const labelPath = join(photoDirectory, 'labels.csv');
  const options = { columns: true, bom: true, trim: true, skip_empty_lines: true } as const;
  const rows = parse(await readFile(labelPath), options).map((record, index) => {
    const result = labelRowSchema.safeParse(record);
    if (result.success) return result.data;
    throw new Error(`${labelPath}, row ${index + 1}: ${z.prettifyError(result.error)}`);
  });
  return rows
    .filter((row) => row.split === split)
    .map((row) => ({
      path: resolve(photoDirectory, row.file),
      kind: row.kind,
      species: row.scientific_name || null,
      problemCode: row.problem.toLowerCase().replaceAll(' ', '-') || null,
      source: row.source,
    }));
}

/** The evaluation photos of the outside data. No head is trained on them. */
export function readDevPhotos(dataDirectory: string): Promise<LabeledPhoto[]> {
  return readLabeledPhotos(join(dataDirectory, 'plant-photos'), 'dev');
}
