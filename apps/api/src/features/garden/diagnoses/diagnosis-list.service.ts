import type { Diagnosis, DiagnosisQuery, Page, Photo } from '@plotling/contract';
import { Any } from 'typeorm';
import type { Actor, AppContext } from '../../../context';
import { createNotFoundError } from '../../../lib/api-error';
import { getPhotosById } from '../../account/media/photo.service';
import { requireGardenId } from '../../access/garden-access';
import { DiagnosisEntity, RecoveryCheckEntity } from './diagnosis.entities';
import { getTrend } from './diagnosis.rules';
import { getProblem, localizeProblem } from '../../knowledge/problems/problem-catalog';
import { findEntityPage } from '../../../database/entity-page';
import { PlantEntity } from '../plants/plant.entity';

function selectOwnDiagnoses({ database }: AppContext, actor: Actor) {
  return database
    .createQueryBuilder(DiagnosisEntity, 'diagnosis')
    .innerJoin(PlantEntity, 'plant', 'plant.id = diagnosis.plantId')
    .where('plant.gardenId = :gardenId', { gardenId: requireGardenId(actor) });
}

/** Newest first. */
export async function listDiagnoses(
  context: AppContext,
  actor: Actor,
  query: DiagnosisQuery,
): Promise<Page<Diagnosis>> {
  const builder = selectOwnDiagnoses(context, actor);
  if (query.plantId) builder.andWhere({ plantId: query.plantId });
  const page = await findEntityPage(builder, query, { timeColumn: 'createdAt' });
  return { ...page, items: await presentDiagnoses(context, actor, page.items) };
}

export async function getDiagnosis(
  context: AppContext,
  actor: Actor,
  id: string,
): Promise<Diagnosis> {
  const rows = await selectOwnDiagnoses(context, actor).andWhere({ id }).getMany();
  const [diagnosis] = await presentDiagnoses(context, actor, rows);
  if (!diagnosis) throw createNotFoundError('diagnosis', id);
  return diagnosis;
}

async function presentDiagnoses(
  context: AppContext,
  actor: Actor,
  rows: DiagnosisEntity[],
): Promise<Diagnosis[]> {
  if (rows.length === 0) return [];
  const checkRows = await context.database.find(RecoveryCheckEntity, {
    where: { diagnosisId: Any(rows.map((row) => row.id)) },
    order: { sequenceNumber: 'ASC' },
  });
  const photosById = await getPhotosById(
    context,
    [...rows, ...checkRows].map((row) => row.photoId),
  );

  function getPhoto(photoId: string): Photo {
    const photo = photosById.get(photoId);
    if (!photo) throw createNotFoundError('photo', photoId);
    return photo;
  }

  return rows.map((row) => {
    const checks = checkRows
      .filter((check) => check.diagnosisId === row.id)
      .map((check) => ({
        ...check,
        photo: getPhoto(check.photoId),
        checkedAt: check.checkedAt.toISOString(),
      }));
    return {
      ...row,
      ...localizeProblem(getProblem(row.problemCode), actor.language),
      photo: getPhoto(row.photoId),
      checks,
      trend: getTrend([row, ...checks].map((entry) => entry.severity)),
      createdAt: row.createdAt.toISOString(),
    };
  });
}
