import {
  agendaOverviewSchema,
  calendarDaySchema,
  projectionQuerySchema,
  remindersSchema,
  wateringProjectionSchema,
  monthJobsSchema,
  repeatProjectionSchema,
} from '../agenda';
import {
  carePlanSchema,
  frostDatesSchema,
  gardenCareSettingsSchema,
  updateCarePlanSchema,
  updateGardenCareSchema,
} from '../care-settings';
import {
  answerMessageSchema,
  assistantOverviewSchema,
  assistantQuerySchema,
  chatMessageSchema,
  questionSchema,
  secondOpinionSchema,
} from '../assistant';
import {
  checkProposalSchema,
  createDiagnosisSchema,
  createRecoveryCheckSchema,
  diagnoseSchema,
  diagnosisProposalSchema,
  diagnosisQuerySchema,
  diagnosisSchema,
} from '../diagnosis';
import { frameAnalysisSchema } from '../film';
import { createGardenSchema, gardenSchema, updateGardenSchema } from '../garden';
import { holidayDatesSchema, holidayLinkStatusSchema } from '../holiday';
import { homeWithFeedSchema } from '../home';
import {
  createIdentificationSchema,
  identificationSchema,
  identifySchema,
} from '../identification';
import { changesQuerySchema, createListChangesSchema } from '../list-changes';
import { bulkPageQuerySchema, createPageSchema, pageQuerySchema } from '../pagination';
import { photoReferenceSchema, photoSchema } from '../photo';
import {
  createPlantBatchSchema,
  createPlantSchema,
  plantSchema,
  updatePlantSchema,
} from '../plant';
import { soilMoistureSchema, wateringSavingsSchema } from '../soil';
import {
  completeTaskBatchSchema,
  createTaskSchema,
  logWateringsSchema,
  snoozeTaskSchema,
  taskBatchResultSchema,
  taskBatchSchema,
  taskQuerySchema,
  taskSchema,
  updateTaskSchema,
  updateWateringSchema,
} from '../task';
import type { RouteTable } from './route-definition';

export const GARDEN_ROUTES = {
  'POST /gardens': { body: createGardenSchema, reply: gardenSchema },
  'PATCH /gardens/:id': { body: updateGardenSchema, reply: gardenSchema },
  'GET /home': { reply: homeWithFeedSchema },

  'GET /plants/changes': { query: changesQuerySchema, reply: createListChangesSchema(plantSchema) },
  'POST /plants': { body: createPlantSchema, reply: plantSchema },
  'POST /plants/batch': { body: createPlantBatchSchema, reply: createPageSchema(plantSchema) },
  'GET /plants/:id': { reply: plantSchema },
  'PATCH /plants/:id': { body: updatePlantSchema, reply: plantSchema },
  'DELETE /plants/:id': {},
  'GET /plants/:id/history': { query: pageQuerySchema, reply: createPageSchema(taskSchema) },
  'GET /plants/:id/moisture': { reply: soilMoistureSchema },
  'GET /plants/:id/photos': { query: bulkPageQuerySchema, reply: createPageSchema(photoSchema) },
  'PUT /plants/:id/photos/:photoId': {},
  'DELETE /plants/:id/photos/:photoId': {},

  'GET /agenda': { reply: agendaOverviewSchema },
  'GET /agenda/calendar': {
    query: projectionQuerySchema,
    reply: createPageSchema(calendarDaySchema),
  },
  'GET /agenda/projections': {
    query: projectionQuerySchema,
    reply: createPageSchema(wateringProjectionSchema),
  },
  'GET /agenda/month': { reply: monthJobsSchema },
  'GET /agenda/repeats': {
    query: projectionQuerySchema,
    reply: createPageSchema(repeatProjectionSchema),
  },
  'GET /agenda/settings': { reply: gardenCareSettingsSchema },
  'PATCH /agenda/settings': { body: updateGardenCareSchema, reply: gardenCareSettingsSchema },
  'GET /gardens/:id/climate': { reply: frostDatesSchema },
  'GET /plants/:id/care-plan': { reply: carePlanSchema },
  'PATCH /plants/:id/care-plan': { body: updateCarePlanSchema, reply: carePlanSchema },
  'GET /agenda/reminders': { reply: remindersSchema },
  'GET /agenda/savings': { reply: wateringSavingsSchema },
  'GET /tasks': { query: taskQuerySchema, reply: createPageSchema(taskSchema) },
  'GET /tasks/changes': { query: changesQuerySchema, reply: createListChangesSchema(taskSchema) },
  'POST /tasks': { body: createTaskSchema, reply: taskSchema },
  'PATCH /tasks/:id': { body: updateTaskSchema, reply: taskSchema },
  'DELETE /tasks/:id': {},
  'POST /tasks/:id/skip': {},
  'POST /tasks/:id/snooze': { body: snoozeTaskSchema, reply: taskSchema },
  'DELETE /tasks/:id/snooze': { reply: taskSchema },
  'POST /tasks/complete': { body: completeTaskBatchSchema, reply: taskBatchResultSchema },
  'POST /tasks/undo': { body: taskBatchSchema, reply: taskBatchResultSchema },
  'POST /waterings': { body: logWateringsSchema },
  'PATCH /waterings/:id': { body: updateWateringSchema },
  'DELETE /waterings/:id': {},

  'GET /holiday-link': { reply: holidayLinkStatusSchema },
  'PUT /holiday-link': { body: holidayDatesSchema, reply: holidayLinkStatusSchema },
  'DELETE /holiday-link': {},

  'POST /identify': { body: createIdentificationSchema, reply: identificationSchema },
  'POST /identify/frame': { body: identifySchema, reply: frameAnalysisSchema },

  'POST /diagnose': { body: diagnoseSchema, reply: diagnosisProposalSchema },
  'GET /diagnoses': { query: diagnosisQuerySchema, reply: createPageSchema(diagnosisSchema) },
  'POST /diagnoses': { body: createDiagnosisSchema, reply: diagnosisSchema },
  'DELETE /diagnoses/:id': {},
  'POST /diagnoses/:id/assess': { body: photoReferenceSchema, reply: checkProposalSchema },
  'POST /diagnoses/:id/checks': { body: createRecoveryCheckSchema, reply: diagnosisSchema },
  'POST /diagnoses/:id/close': { reply: diagnosisSchema },

  'GET /assistant': { query: assistantQuerySchema, reply: assistantOverviewSchema },
  'POST /assistant': { body: questionSchema, reply: answerMessageSchema },
  'GET /assistant/messages': { query: pageQuerySchema, reply: createPageSchema(chatMessageSchema) },
  'DELETE /assistant/messages': {},
  'POST /assistant/messages/:id/task': { reply: taskSchema },
  'POST /assistant/second-opinion': { body: identifySchema, reply: secondOpinionSchema },
} satisfies RouteTable;
