import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { z } from 'zod';
import { computeEncoderId } from './encoder';
import type { ModelFiles } from './model-files';

export const HEALTHY_CODE = 'healthy';
export const MANIFEST_FILE_NAME = 'manifest.json';

const modelManifestSchema = z.object({
  /** Identifies the encoder and the views on which the heads were trained. */
  encoderId: z.string(),
  /** Labels of the species head, in output order. */
  species: z.array(z.string()),
  /**
   * Labels of the condition head, in output order. `code` is a problem code or `healthy`. `host`
   * is null for a condition that applies to any species, such as a pest.
   */
  conditions: z.array(z.object({ host: z.string().nullable(), code: z.string() })),
  speciesCalibration: z.object({
    /** Converts scores to logits. */
    scale: z.number(),
    /** The constant score of the class "unknown species". */
    unknownScore: z.number(),
    /** The mean scores of n distinct photos are multiplied by n to this power. */
    photoCountExponent: z.number(),
  }),
  /** Converts the condition head's scores to logits. */
  conditionScale: z.number(),
  /** A photo shows a plant if the weighted sum of its object probabilities reaches `minScore`. */
  plantFilter: z.object({ minScore: z.number(), objectWeights: z.array(z.number()) }),
});

export type ModelManifest = z.infer<typeof modelManifestSchema>;
export type ModelLabels = Pick<ModelManifest, 'species' | 'conditions'>;
export type Condition = ModelManifest['conditions'][number];
export type SpeciesCalibration = ModelManifest['speciesCalibration'];

export async function readModelManifest(headsDirectory: string): Promise<ModelManifest> {
  const json = await readFile(join(headsDirectory, MANIFEST_FILE_NAME), 'utf8');
  return modelManifestSchema.parse(JSON.parse(json));
}

/** Rejects for heads that were trained on the encoder of another release. */
export async function readCompatibleManifest(
  headsDirectory: string,
  files: ModelFiles,
): Promise<ModelManifest> {
  const manifest = await readModelManifest(headsDirectory);
  const encoderId = await computeEncoderId(files);
  if (manifest.encoderId !== encoderId) {
    throw new Error(
      `${headsDirectory} has encoderId ${manifest.encoderId}, expected ${encoderId}; ` +
        'delete it or run "npm run model:train" again',
    );
  }
  return manifest;
}

/** Returns the codes that the training photos show on `species`. */
export function listHostCodes(labels: ModelLabels, species: string | null): string[] {
  if (species === null) return [];
  return labels.conditions.filter(({ host }) => host === species).map(({ code }) => code);
}

/** Symptom and host are separable only if the training photos show the host healthy and sick. */
export function isHostCovered(labels: ModelLabels, species: string | null): boolean {
  const hostCodes = listHostCodes(labels, species);
  return hostCodes.includes(HEALTHY_CODE) && hostCodes.length > 1;
}
