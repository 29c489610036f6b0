import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { z } from 'zod';

const modelManifestSchema = z.object({
  /** Labels of the species head, in output order. */
  species: z.array(z.string()),
  /** Labels of the problem head, in output order. */
  problemCodes: z.array(z.string()),
  /** Problems whose training photos have no host label: pests and wilting. */
  hostIndependentCodes: z.array(z.string()),
  /** The conditions that the training photos show, by species. */
  hosts: z.record(
    z.string(),
    z.object({ hasHealthyPhotos: z.boolean(), problemCodes: z.array(z.string()) }),
  ),
});

export type ModelManifest = z.infer<typeof modelManifestSchema>;

export async function readModelManifest(graphDirectory: string): Promise<ModelManifest> {
  const json = await readFile(join(graphDirectory, 'manifest.json'), 'utf8');
  return modelManifestSchema.parse(JSON.parse(json));
}
