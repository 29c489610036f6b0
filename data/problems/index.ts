import {
  exposureSchema,
  monthWindowsSchema,
  problemKindSchema,
  type CareSheet,
} from '@plotling/contract';
import { z } from 'zod';

import { guideIdSchema } from '../guides/catalog';
import { listTaxa, type SheetTaxonomy } from '../taxa';
import problemEntries from './problems.json' with { type: 'json' };

export { default as symptomsByGroup } from './symptoms.json' with { type: 'json' };

const MIN_GENERALIST_HOST_COUNT = 10;

/** In ascending order. */
export const PROBLEM_FREQUENCIES = ['never', 'rare', 'occasional', 'common', 'veryCommon'] as const;

const conditionSchema = z.enum([
  'wetWeather',
  'dryWeather',
  'coolWeather',
  'heat',
  'frost',
  'frequentWatering',
  'missedWatering',
  'recentPlanting',
  'recentFeeding',
  'recentMove',
  'container',
]);
export type ProblemCondition = z.infer<typeof conditionSchema>;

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
  /** How often it occurs on its hosts in Europe, by the plant's exposure. */
  frequency: z.record(exposureSchema, z.enum(PROBLEM_FREQUENCIES)),
  /** When it is mostly seen in a temperate, northern-hemisphere garden. Empty: all year. */
  peakWindows: monthWindowsSchema,
  /** Each of these makes it more likely. */
  favoredBy: z.array(conditionSchema),
  /** False if the affected plant or this year's annual crop cannot recover from it. */
  isCurable: z.boolean(),
  /** True if an outbreak travels by air, so that gardens nearby gain from a warning. */
  spreadsBetweenGardens: z.boolean().default(false),
  /** True if the soil must dry before the next watering. */
  postponesWatering: z.boolean().default(false),
  /** True for a normal stage of a plant's life that only looks like a problem. */
  isNatural: z.boolean().default(false),
  guideId: guideIdSchema,
});
export type Problem = z.infer<typeof problemSchema>;

export const problems: Problem[] = problemEntries.map((entry) => problemSchema.parse(entry));

/** The problems that a species can have. A plant without a care sheet gets the generalists. */
export function listHostProblems(
  sheet: (SheetTaxonomy & Pick<CareSheet, 'problems'>) | undefined,
): Problem[] {
  const taxa = sheet ? listTaxa(sheet) : [];
  return problems.filter(({ code, hosts }) => {
    if (hosts === 'any') return true;
    if (!sheet) return hosts.length >= MIN_GENERALIST_HOST_COUNT;
    return sheet.problems.includes(code) || hosts.some((host) => taxa.includes(host));
  });
}
