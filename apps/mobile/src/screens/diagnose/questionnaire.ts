import type { DiagnosisProposal, ProblemCandidate } from '@plotling/contract';

export interface Question {
  question: 'group' | 'symptom' | 'problem';
  options: { code: string; label: string; detail?: string }[];
}

/** The next question after `answers`, or the problem once only one fits them. */
export function getQuestionnaireStep(
  { symptomGroups, candidates }: Pick<DiagnosisProposal, 'symptomGroups' | 'candidates'>,
  [groupCode, symptomCode, problemCode]: string[],
): Question | { candidate: ProblemCandidate } {
  const group = symptomGroups.find(({ code }) => code === groupCode);
  if (!group) return { question: 'group', options: symptomGroups };

  const symptom = group.symptoms.find(({ code }) => code === symptomCode);
  if (!symptom) return { question: 'symptom', options: group.symptoms };

  const matches = symptom.problemCodes.flatMap((code) =>
    candidates.filter((match) => match.problemCode === code),
  );
  const candidate =
    matches.length === 1 ? matches[0] : matches.find((match) => match.problemCode === problemCode);
  if (candidate) return { candidate };

  const options = matches.map((match) => ({
    code: match.problemCode,
    label: match.problem,
    detail: match.sign,
  }));
  return { question: 'problem', options };
}
