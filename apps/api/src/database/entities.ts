import { AgendaPlanEntity } from '../features/agenda/agenda-plan.entity';
import { TaskEntity } from '../features/agenda/task.entity';
import { AuthorizationCodeEntity } from '../features/auth/authorization-code.entity';
import { EmailCodeEntity } from '../features/auth/email-code.entity';
import { SessionEntity } from '../features/auth/session.entity';
import { DiagnosisEntity, RecoveryCheckEntity } from '../features/diagnoses/diagnosis.entities';
import { GardenEntity } from '../features/gardens/garden.entity';
import { IdentificationEntity } from '../features/identification/identification.entity';
import { PhotoEntity } from '../features/media/photo.entity';
import { PlantPhotoEntity } from '../features/plants/plant-photo.entity';
import { PlantEntity } from '../features/plants/plant.entity';
import {
  ScoreAwardEntity,
  ScoreDayEntity,
  ScoreTotalEntity,
} from '../features/score/score.entities';
import { RateLimitEntity } from '../features/system/rate-limit.entity';
import { UserEntity } from '../features/users/user.entity';
import { ForecastEntity } from '../features/weather/forecast.entity';

export const entities = [
  AgendaPlanEntity,
  AuthorizationCodeEntity,
  DiagnosisEntity,
  EmailCodeEntity,
  ForecastEntity,
  GardenEntity,
  IdentificationEntity,
  PhotoEntity,
  PlantEntity,
  PlantPhotoEntity,
  RateLimitEntity,
  RecoveryCheckEntity,
  ScoreAwardEntity,
  ScoreDayEntity,
  ScoreTotalEntity,
  SessionEntity,
  TaskEntity,
  UserEntity,
];
