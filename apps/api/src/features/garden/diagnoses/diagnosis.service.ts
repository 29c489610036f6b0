import {
  addDays,
  isSeverityWorsening,
  RESOLVED_SEVERITY,
  type CreateDiagnosisInput,
  type CreateRecoveryCheckInput,
  type Diagnosis,
} from '@plotling/contract';
import { listHostProblems } from '@plotling/data';
import type { Actor, AppContext } from '../../../context';
import { ApiError } from '../../../lib/api-error';
import { enforceRateLimit, type RateLimit } from '../../../lib/rate-limit';
import {
  cancelDiagnosisTasks,
  completeDueCheckTasks,
  listDiagnosisTaskIds,
  scheduleDiagnosisTask,
} from '../agenda/diagnosis-task.service';
import type { GardenDay } from '../agenda/garden-day';
import { runWithReplan } from '../agenda/planning.service';
import { getLivingPlantEntity, refreshPlantStatus } from '../plants/plant-health.service';
import { addPlantPhoto } from '../plants/plant-photo.service';
import { awardPoints, revokeTodaysPoints } from '../score/score.service';
import { findCareSheet } from '../../knowledge/species/species-catalog';
import { getDiagnosis } from './diagnosis-list.service';
import { DiagnosisEntity, RecoveryCheckEntity } from './diagnosis.entities';
import { getProblem } from '../../knowledge/problems/problem-catalog';
import { getFollowUpDays } from './diagnosis.rules';

const WRITE_LIMIT: RateLimit = { name: 'diagnosis', maxRequests: 300, windowSeconds: 3600 };

export async function createDiagnosis(
  context: AppContext,
  actor: Actor,
  id: string,
  input: CreateDiagnosisInput,
): Promise<Diagnosis> {
  await enforceRateLimit(context, WRITE_LIMIT, actor.userId);
  await runWithReplan(context, actor, async (transaction, day, scope) => {
    if (await transaction.database.existsBy(DiagnosisEntity, { id })) return;
    const plant = await getLivingPlantEntity(transaction, actor, input.plantId);
    const problem = getHostProblem(plant.speciesName, input.problemCode);
    scope.addPlantTasks([plant.id]);
    await addPlantPhoto(transaction, actor, plant.id, input.photoId);

    const diagnosis = {
      ...input,
      id,
      followUpOn: addDays(day.today, problem.followUpDays),
      diagnosedOn: day.today,
      createdAt: context.clock.now(),
    };
    if (input.severity === RESOLVED_SEVERITY) {
      // Nothing was cured, so it earns no points.
      await transaction.database.insert(DiagnosisEntity, {
        ...diagnosis,
        state: 'resolved',
        resolvedOn: day.today,
      });
      return;
    }
    await transaction.database.insert(DiagnosisEntity, diagnosis);
    await scheduleDiagnosisTask(transaction, day, diagnosis, 'treat');
    await scheduleDiagnosisTask(transaction, day, diagnosis, 'recheck');
    await refreshPlantStatus(transaction, plant.id);
  });
  return getDiagnosis(context, actor, id);
}

export async function createRecoveryCheck(
  context: AppContext,
  actor: Actor,
  { id, diagnosisId }: { id: string; diagnosisId: string },
  input: CreateRecoveryCheckInput,
): Promise<Diagnosis> {
  await enforceRateLimit(context, WRITE_LIMIT, actor.userId);
  await runWithReplan(context, actor, async (transaction, day, scope) => {
    await removeEditedCheck(transaction, actor, id, input);
    if (await transaction.database.existsBy(RecoveryCheckEntity, { id })) return;
    const { plantId, state, checks } = await getDiagnosis(transaction, actor, diagnosisId);
    if (state === 'resolved') {
      throw new ApiError('diagnosisResolved', `diagnosis ${diagnosisId} is already resolved`);
    }
    const plant = await getLivingPlantEntity(transaction, actor, plantId);
    scope.addPlantTasks([plant.id]);
    await addPlantPhoto(transaction, actor, plant.id, input.photoId);

    await transaction.database.insert(RecoveryCheckEntity, {
      ...input,
      id,
      diagnosisId,
      sequenceNumber: checks.length + 1,
      note: input.note === '' ? null : input.note,
      checkedOn: day.today,
      checkedAt: context.clock.now(),
    });
    await completeDueCheckTasks(transaction, actor, day, diagnosisId);

    const diagnosis = await getDiagnosis(transaction, actor, diagnosisId);
    if (input.severity === RESOLVED_SEVERITY) {
      await markResolved(transaction, actor, day, diagnosis);
    } else {
      await markRecovering(transaction, day, diagnosis);
    }
  });
  return getDiagnosis(context, actor, diagnosisId);
}

/** Closing a resolved diagnosis changes nothing. */
export async function closeDiagnosis(
  context: AppContext,
  actor: Actor,
  id: string,
): Promise<Diagnosis> {
  await runWithReplan(context, actor, async (transaction, day, scope) => {
    const diagnosis = await getDiagnosis(transaction, actor, id);
    scope.addPlantTasks([diagnosis.plantId]);
    if (diagnosis.state !== 'resolved') await markResolved(transaction, actor, day, diagnosis);
  });
  return getDiagnosis(context, actor, id);
}

/** Also deletes its checks and tasks. The photos stay with the plant. */
export function deleteDiagnosis(context: AppContext, actor: Actor, id: string): Promise<void> {
  return runWithReplan(context, actor, async (transaction, _day, scope) => {
    const { plantId } = await getDiagnosis(transaction, actor, id);
    scope.addPlantTasks([plantId]);
    const taskIds = await listDiagnosisTaskIds(transaction, id);
    await revokeTodaysPoints(transaction, actor, [id, ...taskIds]);
    await transaction.database.delete(DiagnosisEntity, { id });
    await refreshPlantStatus(transaction, plantId);
  });
}

/** A retry with edited input replaces its first attempt's check, unless the diagnosis has moved on. */
async function removeEditedCheck(
  transaction: AppContext,
  actor: Actor,
  id: string,
  input: CreateRecoveryCheckInput,
): Promise<void> {
  const check = await transaction.database.findOneBy(RecoveryCheckEntity, { id });
  if (!check) return;
  const { diagnosisId, severity, photoId, note } = check;
  const { state, checks } = await getDiagnosis(transaction, actor, diagnosisId);
  const isEdited =
    severity !== input.severity || photoId !== input.photoId || (note ?? '') !== (input.note ?? '');
  const isClosedByUser = state === 'resolved' && severity !== RESOLVED_SEVERITY;
  if (!isEdited || isClosedByUser || check.sequenceNumber !== checks.length) return;

  await transaction.database.delete(RecoveryCheckEntity, { id });
  await transaction.database.update(
    DiagnosisEntity,
    { id: diagnosisId },
    { state: 'recovering', resolvedOn: null },
  );
  await revokeTodaysPoints(transaction, actor, [diagnosisId]);
}

function getHostProblem(speciesName: string, problemCode: string) {
  const hostProblems = listHostProblems(findCareSheet(speciesName));
  const problem = hostProblems.find(({ code }) => code === problemCode);
  if (!problem) {
    const message = `problemCode "${problemCode}" is not a problem of "${speciesName}"`;
    throw new ApiError('invalidRequest', message);
  }
  return problem;
}

async function markRecovering(transaction: AppContext, day: GardenDay, diagnosis: Diagnosis) {
  const { id, plantId, problemCode, trend } = diagnosis;
  const isWorsening = isSeverityWorsening(
    [diagnosis, ...diagnosis.checks].map((entry) => entry.severity),
  );
  const followUpOn = addDays(day.today, getFollowUpDays(getProblem(problemCode), isWorsening));
  await transaction.database.update(
    DiagnosisEntity,
    { id },
    { state: 'recovering', isWorsening, followUpOn },
  );
  await scheduleDiagnosisTask(transaction, day, { ...diagnosis, followUpOn }, 'recheck');
  if (trend === 'worse') await scheduleDiagnosisTask(transaction, day, diagnosis, 'treat');
  await refreshPlantStatus(transaction, plantId);
}

async function markResolved(
  transaction: AppContext,
  actor: Actor,
  day: GardenDay,
  { id, plantId }: Diagnosis,
) {
  const changes = { state: 'resolved', isWorsening: false, resolvedOn: day.today } as const;
  await transaction.database.update(DiagnosisEntity, { id }, changes);
  await cancelDiagnosisTasks(transaction, day, id);
  await refreshPlantStatus(transaction, plantId);
  await awardPoints(transaction, actor, {
    action: 'diagnosis',
    subjectIds: [id],
    metrics: ['recoveryCount'],
  });
}
