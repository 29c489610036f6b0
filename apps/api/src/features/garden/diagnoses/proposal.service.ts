import {
  addDays,
  RESOLVED_SEVERITY,
  type CheckProposal,
  type DiagnoseInput,
  type DiagnosisProposal,
  type ProblemCandidate,
} from '@plotling/contract';
import { listHostProblems } from '@plotling/data';
import type { ProblemPrediction } from '../../../adapters/recognizer/recognizer';
import type { Actor, AppContext } from '../../../context';
import { analyzePhoto } from '../identification/analysis.service';
import { getLivingPlantEntity } from '../plants/plant-health.service';
import { findCareSheet, findGeneralSpeciesName } from '../../knowledge/species/species-catalog';
import { listEvidence, rankPhotoCauses } from './cause-ranking.rules';
import { getDiagnosis } from './diagnosis-list.service';
import { getPlantSituation } from './plant-situation.service';
import { assessCheckPhoto, estimateSeverity } from './diagnosis.rules';
import {
  getProblem,
  listSymptomGroups,
  localizeProblem,
} from '../../knowledge/problems/problem-catalog';

const NO_PROBLEM = {
  problem: null,
  problemCode: null,
  confidence: null,
  severity: null,
  treatment: [],
  followUpOn: null,
};

/** Analyzes a photo of a plant. It saves nothing. */
export async function proposeDiagnosis(
  context: AppContext,
  actor: Actor,
  input: DiagnoseInput,
): Promise<DiagnosisProposal> {
  const { plant, prediction } = await predictPlantProblem(context, actor, input);
  const situation = await getPlantSituation(context, plant);

  const candidates = rankPhotoCauses(prediction, situation).map((problem) => ({
    ...localizeProblem(problem, actor.language),
    confidence: prediction.problems.find(({ code }) => code === problem.code)?.confidence ?? null,
    evidence: listEvidence(problem, prediction, situation),
    severity: estimateSeverity(problem.threat, prediction.affectedFraction),
    followUpOn: addDays(situation.today, problem.followUpDays),
  }));

  return {
    ...summarizePrediction(prediction, candidates),
    outcome: prediction.outcome,
    candidates,
    symptomGroups: listSymptomGroups(situation, actor.language),
  };
}

/** Analyzes a re-check photo. It saves nothing. */
export async function proposeCheck(
  context: AppContext,
  actor: Actor,
  diagnosisId: string,
  photoId: string,
): Promise<CheckProposal> {
  const diagnosis = await getDiagnosis(context, actor, diagnosisId);
  const { plantId, problemCode, checks } = diagnosis;
  const { prediction } = await predictPlantProblem(context, actor, { plantId, photoId });
  const previousSeverity = (checks.at(-1) ?? diagnosis).severity;
  return assessCheckPhoto(getProblem(problemCode), prediction, previousSeverity);
}

async function predictPlantProblem(context: AppContext, actor: Actor, input: DiagnoseInput) {
  const plant = await getLivingPlantEntity(context, actor, input.plantId);
  const sheet = findCareSheet(plant.speciesName);
  const query = {
    species: findGeneralSpeciesName(plant.speciesName) ?? null,
    problemCodes: listHostProblems(sheet).map((problem) => problem.code),
  };
  const prediction = await analyzePhoto(
    context,
    actor,
    input.photoId,
    (recognizer, image, signal) => recognizer.predictProblem(image, query, signal),
  );
  return { plant, prediction };
}

function summarizePrediction(prediction: ProblemPrediction, candidates: ProblemCandidate[]) {
  if (prediction.outcome === 'notPlant') return NO_PROBLEM;
  if (prediction.outcome === 'healthy') {
    const confidence = prediction.healthyConfidence;
    return { ...NO_PROBLEM, confidence, severity: RESOLVED_SEVERITY } as const;
  }
  return candidates[0] ?? NO_PROBLEM;
}
