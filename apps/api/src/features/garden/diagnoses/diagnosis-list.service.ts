import {
  dateTimeSchema,
  idSchema,
  type Diagnosis,
  type DiagnosisQuery,
  type Page,
  type Photo,
} from '@plotling/contract';
import { z } from 'zod';
import type { Actor, AppContext } from '../../../context';
import { createPage, decodeCursor } from '../../../database/keyset';
import { queryRows } from '../../../database/query';
import { createNotFoundError } from '../../../lib/api-error';
import { getPhotosById } from '../../account/media/photo.service';
import { requireGardenId } from '../../access/garden-access';
import type { DiagnosisEntity, RecoveryCheckEntity } from './diagnosis.entities';
import { getTrend } from './diagnosis.rules';
import { getProblem, localizeProblem } from '../../knowledge/problems/problem-catalog';

const sortKeySchema = z.tuple([dateTimeSchema, idSchema]);

const SELECT_GARDEN_DIAGNOSES = `
  SELECT * FROM diagnoses WHERE "plantId" IN (SELECT id FROM plants WHERE "gardenId" = $1)`;

/** Newest first. */
export async function listDiagnoses(
  context: AppContext,
  actor: Actor,
  query: DiagnosisQuery,
): Promise<Page<Diagnosis>> {
  const [beforeTime, beforeId] = decodeCursor(query.cursor, sortKeySchema) ?? [];
  const rows = await queryRows<DiagnosisEntity>(
    context.database,
    `${SELECT_GARDEN_DIAGNOSES} AND ($2::uuid IS NULL OR "plantId" = $2)
       AND ($3::timestamptz IS NULL OR ("createdAt", id) < ($3, $4::uuid))
     ORDER BY "createdAt" DESC, id DESC LIMIT $5`,
    [requireGardenId(actor), query.plantId, beforeTime, beforeId, query.limit + 1],
  );
  const page = createPage(rows, query.limit, (row) => [row.createdAt.toISOString(), row.id]);
  return { ...page, items: await presentDiagnoses(context, actor, page.items) };
}

export async function getDiagnosis(
  context: AppContext,
  actor: Actor,
  id: string,
): Promise<Diagnosis> {
  const rows = await queryRows<DiagnosisEntity>(
    context.database,
    `${SELECT_GARDEN_DIAGNOSES} AND id = $2`,
    [requireGardenId(actor), id],
  );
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
  const checkRows = await queryRows<RecoveryCheckEntity>(
    context.database,
    'SELECT * FROM recovery_checks WHERE "diagnosisId" = ANY($1) ORDER BY "sequenceNumber"',
    [rows.map((row) => row.id)],
  );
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
