import {
  compareSeverities,
  RESOLVED_SEVERITY,
  type CheckProposal,
  type Diagnosis,
  type Severity,
} from '@plotling/contract';
import type { Problem } from '@plotling/data';
import type { ProblemPrediction } from '../../../adapters/recognizer/recognizer';

type Extent = 'small' | 'medium' | 'large';

const EARLY_FOLLOW_UP_DAYS = 3;
const MIN_MEDIUM_FRACTION = 0.1;
const MIN_LARGE_FRACTION = 0.35;

const SEVERITY_BY_THREAT: Record<Problem['threat'], Record<Extent, Severity>> = {
  low: { small: 2, medium: 2, large: 3 },
  moderate: { small: 2, medium: 3, large: 4 },
  high: { small: 3, medium: 4, large: 5 },
};

function getExtent(affectedFraction: number): Extent {
  if (affectedFraction >= MIN_LARGE_FRACTION) return 'large';
  return affectedFraction >= MIN_MEDIUM_FRACTION ? 'medium' : 'small';
}

export function estimateSeverity(threat: Problem['threat'], affectedFraction: number): Severity {
  return SEVERITY_BY_THREAT[threat][getExtent(affectedFraction)];
}

/** A photo that shows neither a healthy plant nor `problem` is no evidence of a change. */
export function assessCheckPhoto(
  problem: Pick<Problem, 'code' | 'threat'>,
  { outcome, problems, affectedFraction }: ProblemPrediction,
  previousSeverity: Severity,
): CheckProposal {
  if (outcome === 'healthy') return { outcome, severity: RESOLVED_SEVERITY };
  if (outcome === 'notPlant') return { outcome, severity: previousSeverity };
  if (outcome === 'problem' && problems[0]?.code === problem.code) {
    return { outcome, severity: estimateSeverity(problem.threat, affectedFraction) };
  }
  return { outcome: 'uncertain', severity: previousSeverity };
}

/** `severities` starts with the diagnosis's own, followed by its checks in order. */
export function getTrend(severities: Severity[]): Diagnosis['trend'] {
  const [previous, latest] = severities.slice(-2);
  if (previous === undefined || latest === undefined) return null;
  return compareSeverities(previous, latest);
}

export function getFollowUpDays({ followUpDays }: Problem, isWorsening: boolean): number {
  return isWorsening ? Math.min(followUpDays, EARLY_FOLLOW_UP_DAYS) : followUpDays;
}
