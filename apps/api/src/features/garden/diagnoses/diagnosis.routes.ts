import {
  checkProposalSchema,
  createDiagnosisSchema,
  createPageSchema,
  createRecoveryCheckSchema,
  diagnoseSchema,
  diagnosisProposalSchema,
  diagnosisQuerySchema,
  diagnosisSchema,
  idParamsSchema,
  noContentSchema,
  photoReferenceSchema,
} from '@plotling/contract';
import { addCloseSignal } from '../../../http/close-signal';
import { createRecordId } from '../../../http/record-id';
import type { RouteModule } from '../../../http/route-module';
import { getDiagnosis, listDiagnoses } from './diagnosis-list.service';
import {
  closeDiagnosis,
  createDiagnosis,
  createRecoveryCheck,
  deleteDiagnosis,
} from './diagnosis.service';
import { proposeCheck, proposeDiagnosis } from './proposal.service';

export const registerDiagnosisRoutes: RouteModule = (router, context) => {
  const params = idParamsSchema;
  const response = { 200: diagnosisSchema };
  const pageResponse = { 200: createPageSchema(diagnosisSchema) };

  router.post(
    '/diagnose',
    { schema: { body: diagnoseSchema, response: { 200: diagnosisProposalSchema } } },
    (request, reply) =>
      proposeDiagnosis(addCloseSignal(context, reply), request.actor, request.body),
  );

  router.get(
    '/diagnoses',
    { schema: { querystring: diagnosisQuerySchema, response: pageResponse } },
    (request) => listDiagnoses(context, request.actor, request.query),
  );

  router.post('/diagnoses', { schema: { body: createDiagnosisSchema, response } }, (request) =>
    createDiagnosis(context, request.actor, createRecordId(request), request.body),
  );

  router.get('/diagnoses/:id', { schema: { params, response } }, (request) =>
    getDiagnosis(context, request.actor, request.params.id),
  );

  router.delete(
    '/diagnoses/:id',
    { schema: { params, response: { 204: noContentSchema } } },
    async (request, reply) => {
      await deleteDiagnosis(context, request.actor, request.params.id);
      return reply.status(204).send();
    },
  );

  router.post('/diagnoses/:id/close', { schema: { params, response } }, (request) =>
    closeDiagnosis(context, request.actor, request.params.id),
  );

  router.post(
    '/diagnoses/:id/assess',
    { schema: { params, body: photoReferenceSchema, response: { 200: checkProposalSchema } } },
    (request, reply) =>
      proposeCheck(
        addCloseSignal(context, reply),
        request.actor,
        request.params.id,
        request.body.photoId,
      ),
  );

  router.post(
    '/diagnoses/:id/checks',
    { schema: { params, body: createRecoveryCheckSchema, response } },
    (request) => {
      const ids = { id: createRecordId(request), diagnosisId: request.params.id };
      return createRecoveryCheck(context, request.actor, ids, request.body);
    },
  );
};
