import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { z } from 'zod';

export const HEALTHY_CODE = 'healthy';

const modelManifestSchema = z.object({
  /** Labels of the species head, in output order. */
  species: z.array(z.string()),
  /**
   * Labels of the condition head, in output order. `code` is a problem code or `healthy`. `host`
   * is null for a condition that applies to any species, such as a pest.
   */
  conditions: z.array(z.object({ host: z.string().nullable(), code: z.string() })),
});

export type ModelManifest = z.infer<typeof modelManifestSchema>;

export async function readModelManifest(graphDirectory: string): Promise<ModelManifest> {
  const json = await readFile(join(graphDirectory, 'manifest.json'), 'utf8');
  return modelManifestSchema.parse(JSON.parse(json));
}

/** Returns the codes that the training photos show on `species`. */
export function listHostCodes(manifest: ModelManifest, species: string | null): string[] {
  if (species === null) return [];
  return manifest.conditions.filter(({ host }) => host === species).map(({ code }) => code);
}

/** Symptom and host are separable only if the training photos show the host healthy and sick. */
export function isHostCovered(manifest: ModelManifest, species: string | null): boolean {
  const hostCodes = listHostCodes(manifest, species);
  return hostCodes.includes(HEALTHY_CODE) && hostCodes.length > 1;
}
