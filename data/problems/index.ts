import { problemKindSchema, type CareSheet } from '@plotling/contract';
import { z } from 'zod';

import problemEntries from './problems.json' with { type: 'json' };

export { default as symptomsByGroup } from './symptoms.json' with { type: 'json' };

const MIN_GENERALIST_HOST_COUNT = 10;

const problemSchema = z.strictObject({
  /** Stored in diagnoses, so a released code is never renamed or removed. */
  code: z.string().min(1),
  kind: problemKindSchema,
  /** What it does untreated: `low` disfigures the plant, `moderate` weakens it, `high` kills it. */
  threat: z.enum(['low', 'moderate', 'high']),
  followUpDays: z.int().min(1),
  /** Families, genera and species. */
  hosts: z.union([z.literal('any'), z.array(z.string()).min(1)]),
  /** Codes from `symptoms.json`. */
  symptoms: z.array(z.string()).min(1),
  /** Codes from `treatment-steps.json`, gentlest first. */
  treatment: z.array(z.string()).min(1),
});
export type Problem = z.infer<typeof problemSchema>;

export const problems: Problem[] = problemEntries.map((entry) => problemSchema.parse(entry));

/** The problems that a species can have. A plant without a care sheet gets the generalists. */
export function listHostProblems(
  sheet: Pick<CareSheet, 'speciesName' | 'family'> | undefined,
): Problem[] {
  const taxa = sheet && [sheet.family, sheet.speciesName.split(' ')[0], sheet.speciesName];
  return problems.filter(({ hosts }) => {
    if (hosts === 'any') return true;
    if (!taxa) return hosts.length >= MIN_GENERALIST_HOST_COUNT;
    return hosts.some((host) => taxa.includes(host));
  });
}
