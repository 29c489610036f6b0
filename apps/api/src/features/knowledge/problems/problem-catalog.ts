import {
  DEFAULT_LANGUAGE,
  type Language,
  type LocalizedProblem,
  type SymptomGroup,
} from '@plotling/contract';
import {
  problems,
  problemTexts,
  symptomsByGroup,
  type Problem,
  type ProblemTextSection,
} from '@plotling/data';
import { rankLikelyCauses, type PlantSituation } from './likely-causes.rules';

const problemsByCode = new Map(problems.map((problem) => [problem.code, problem]));

/** The problems whose treatment is to stop watering for a while. */
export const WET_SOIL_PROBLEM_CODES = problems
  .filter((problem) => problem.treatment.includes('letSoilDry'))
  .map((problem) => problem.code);

export function getProblemName(code: string, language: Language): string {
  return getText(language, 'names', code);
}

export function getProblem(code: string): Problem {
  const problem = problemsByCode.get(code);
  if (!problem) throw new Error(`problem "${code}" is not in the catalog`);
  return problem;
}

export function localizeProblem(problem: Problem, language: Language): LocalizedProblem {
  return {
    problemCode: problem.code,
    problem: getText(language, 'names', problem.code),
    kind: problem.kind,
    description: getText(language, 'descriptions', problem.code),
    sign: getText(language, 'signs', problem.code),
    treatment: problem.treatment.map((step) => getText(language, 'steps', step)),
  };
}

/** The symptom questions' answers, each with its likeliest cause first. Those without a cause are left out. */
export function listSymptomGroups(situation: PlantSituation, language: Language): SymptomGroup[] {
  const toSymptom = (code: string) => ({
    code,
    label: getText(language, 'symptoms', code),
    problemCodes: rankLikelyCauses([code], situation).map(({ problem }) => problem.code),
  });

  return Object.entries(symptomsByGroup)
    .map(([code, symptomCodes]) => ({
      code,
      label: getText(language, 'symptomGroups', code),
      symptoms: symptomCodes.map(toSymptom).filter((symptom) => symptom.problemCodes.length > 0),
    }))
    .filter((group) => group.symptoms.length > 0);
}

function getText(language: Language, section: ProblemTextSection, code: string): string {
  const text =
    problemTexts[language]?.[section]?.[code] ?? problemTexts[DEFAULT_LANGUAGE]?.[section][code];
  if (!text) throw new Error(`the problem catalog has no "${language}" text ${section}.${code}`);
  return text;
}
