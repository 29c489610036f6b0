import { z } from 'zod';
import { bulkPageQuerySchema } from './pagination';
import { photoSchema } from './photo';
import { createOptionalTextSchema, dateSchema, dateTimeSchema, idSchema } from './primitives';

export const SEVERITIES = [1, 2, 3, 4, 5] as const;
const severitySchema = z.literal(SEVERITIES);
export type Severity = z.infer<typeof severitySchema>;

/** A diagnosis or a check at this severity is resolved. */
export const RESOLVED_SEVERITY = 1;

const trendSchema = z.enum(['better', 'same', 'worse']);

export function compareSeverities(
  previous: Severity,
  latest: Severity,
): z.infer<typeof trendSchema> {
  if (latest === previous) return 'same';
  return latest > previous ? 'worse' : 'better';
}

/** `severities` starts with the diagnosis's own. Checks without a change keep the verdict. */
export function isSeverityWorsening(severities: Severity[]): boolean {
  const latest = severities.at(-1) ?? RESOLVED_SEVERITY;
  return latest > (severities.filter((severity) => severity !== latest).at(-1) ?? latest);
}

const MAX_NOTE_LENGTH = 500;

export const problemKindSchema = z.enum(['disease', 'pest', 'disorder']);

/** A catalog entry in the user's language. */
const localizedProblemSchema = z.object({
  problemCode: z.string(),
  problem: z.string(),
  kind: problemKindSchema,
  description: z.string(),
  /** The check that tells it from similar problems. */
  sign: z.string(),
  /** Gentlest first. */
  treatment: z.array(z.string()),
});
export type LocalizedProblem = z.infer<typeof localizedProblemSchema>;

/** What makes a problem likelier: the photo, the species, recent weather or the watering history. */
export const EVIDENCE_KINDS = ['photo', 'species', 'weather', 'watering'] as const;

const problemCandidateSchema = localizedProblemSchema.extend({
  /** Null for a problem that the recognizer did not rank. */
  confidence: z.number().min(0).max(1).nullable(),
  evidence: z.array(z.enum(EVIDENCE_KINDS)),
  severity: severitySchema,
  followUpOn: dateSchema,
});
export type ProblemCandidate = z.infer<typeof problemCandidateSchema>;

/** An answer to the first symptom question, with the answers to the second. */
const symptomGroupSchema = z.object({
  code: z.string(),
  label: z.string(),
  /** `problemCodes` has the likeliest cause first. */
  symptoms: z.array(
    z.object({ code: z.string(), label: z.string(), problemCodes: z.array(z.string()) }),
  ),
});
export type SymptomGroup = z.infer<typeof symptomGroupSchema>;

export const diagnoseSchema = z.object({ photoId: idSchema, plantId: idSchema });
export type DiagnoseInput = z.infer<typeof diagnoseSchema>;

const outcomeSchema = z.enum(['problem', 'healthy', 'uncertain', 'notPlant']);

/**
 * An analysis that is not yet saved. The fields from `problem` to `followUpOn` are the most likely
 * candidate's, which is only a guess when `outcome` is `uncertain`. They are empty without one.
 */
export const diagnosisProposalSchema = z.object({
  outcome: outcomeSchema,
  problem: z.string().nullable(),
  problemCode: z.string().nullable(),
  confidence: z.number().min(0).max(1).nullable(),
  severity: severitySchema.nullable(),
  treatment: z.array(z.string()),
  followUpOn: dateSchema.nullable(),
  /** Every problem that the species can have, likeliest first. */
  candidates: z.array(problemCandidateSchema),
  symptomGroups: z.array(symptomGroupSchema),
});
export type DiagnosisProposal = z.infer<typeof diagnosisProposalSchema>;

const recoveryCheckSchema = z.object({
  id: idSchema,
  diagnosisId: idSchema,
  photoId: idSchema,
  photo: photoSchema,
  severity: severitySchema,
  note: z.string().nullable(),
  checkedAt: dateTimeSchema,
  checkedOn: dateSchema,
});

export const diagnosisSchema = localizedProblemSchema.extend({
  id: idSchema,
  plantId: idSchema,
  photoId: idSchema,
  photo: photoSchema,
  /** At the time of the diagnosis; later values are in `checks`. */
  severity: severitySchema,
  followUpOn: dateSchema,
  state: z.enum(['open', 'recovering', 'resolved']),
  /** Oldest first. */
  checks: z.array(recoveryCheckSchema),
  /** The latest check against the severity before it; null without a check. */
  trend: trendSchema.nullable(),
  /** True for an unresolved diagnosis whose latest change in severity was for the worse. */
  isWorsening: z.boolean(),
  diagnosedOn: dateSchema,
  resolvedOn: dateSchema.nullable(),
  createdAt: dateTimeSchema,
});
export type Diagnosis = z.infer<typeof diagnosisSchema>;

export const diagnosisQuerySchema = bulkPageQuerySchema.extend({ plantId: idSchema.optional() });
export type DiagnosisQuery = z.infer<typeof diagnosisQuerySchema>;

export const createDiagnosisSchema = diagnoseSchema.extend({
  problemCode: z.string().max(100),
  severity: severitySchema,
});
export type CreateDiagnosisInput = z.infer<typeof createDiagnosisSchema>;

/** The severity that a re-check photo suggests; not yet saved. */
export const checkProposalSchema = z.object({ outcome: outcomeSchema, severity: severitySchema });
export type CheckProposal = z.infer<typeof checkProposalSchema>;

export const createRecoveryCheckSchema = z.object({
  photoId: idSchema,
  severity: severitySchema,
  note: createOptionalTextSchema(MAX_NOTE_LENGTH).nullish(),
});
export type CreateRecoveryCheckInput = z.infer<typeof createRecoveryCheckSchema>;
