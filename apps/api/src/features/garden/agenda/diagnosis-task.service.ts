// The tasks of a diagnosis. Call these functions inside `runWithReplan`.
import { randomUUID } from 'node:crypto';
import { getLaterDate, getTaskIdentity, type Diagnosis } from '@plotling/contract';
import { IsNull, LessThanOrEqual } from 'typeorm';
import type { Actor, AppContext } from '../../../context';
import { completeTasks } from './completion.service';
import type { GardenDay } from './garden-day';
import { TaskEntity } from './task.entity';

/** `treat` is due today and `recheck` on the follow-up date. An open task of that kind is moved. */
export async function scheduleDiagnosisTask(
  { database }: AppContext,
  { gardenId, today }: GardenDay,
  diagnosis: Pick<Diagnosis, 'id' | 'plantId' | 'problemCode' | 'followUpOn'>,
  kind: 'treat' | 'recheck',
): Promise<void> {
  const { id: diagnosisId, plantId, problemCode, followUpOn } = diagnosis;
  const { type, origin } = getTaskIdentity(kind);
  const openTask = await database.findOneBy(TaskEntity, { diagnosisId, type, closedOn: IsNull() });
  await database.save(TaskEntity, {
    id: openTask?.id ?? randomUUID(),
    gardenId,
    plantId,
    diagnosisId,
    type,
    origin,
    problemCode,
    state: 'pending',
    dueOn: kind === 'treat' ? today : getLaterDate(followUpOn, today),
    snoozedUntil: null,
    snoozedFrom: null,
  });
}

/** A re-check before its task is due completes nothing, so repeated checks earn no points. */
export async function completeDueCheckTasks(
  context: AppContext,
  actor: Actor,
  { today }: GardenDay,
  diagnosisId: string,
): Promise<void> {
  const tasks = await context.database.findBy(TaskEntity, {
    diagnosisId,
    type: 'check',
    closedOn: IsNull(),
    dueOn: LessThanOrEqual(today),
  });
  if (tasks.length === 0) return;
  await completeTasks(context, actor, { taskIds: tasks.map((task) => task.id) });
}

export async function cancelDiagnosisTasks(
  { database }: AppContext,
  { today }: GardenDay,
  diagnosisId: string,
): Promise<void> {
  await database.update(
    TaskEntity,
    { diagnosisId, closedOn: IsNull() },
    { state: 'cancelled', closedOn: today },
  );
}

export async function listDiagnosisTaskIds(
  { database }: AppContext,
  diagnosisId: string,
): Promise<string[]> {
  const tasks = await database.findBy(TaskEntity, { diagnosisId });
  return tasks.map((task) => task.id);
}
