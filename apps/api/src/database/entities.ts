import { ActivityEntity } from '../features/activity/activity.entity';
import { AgendaPlanEntity } from '../features/agenda/agenda-plan.entity';
import { PlantRevisionEntity } from '../features/agenda/plant-revision.entity';
import { TaskEntity } from '../features/agenda/task.entity';
import { ChatMessageEntity } from '../features/assistant/chat-message.entity';
import { AuthorizationCodeEntity } from '../features/auth/authorization-code.entity';
import { EmailCodeEntity } from '../features/auth/email-code.entity';
import { SessionEntity } from '../features/auth/session.entity';
import { BadgeEntity } from '../features/badges/badge.entity';
import { BlockEntity } from '../features/blocks/block.entity';
import { CommentEntity } from '../features/comments/comment.entity';
import { DiagnosisEntity, RecoveryCheckEntity } from '../features/diagnoses/diagnosis.entities';
import { FollowEntity } from '../features/follows/follow.entity';
import { ForumReplyEntity, ForumTopicEntity } from '../features/forum/forum.entities';
import { GardenEntity } from '../features/gardens/garden.entity';
import { HolidayCompletionEntity, HolidayLinkEntity } from '../features/holiday/holiday.entities';
import { IdentificationEntity } from '../features/identification/identification.entity';
import {
  WeeklyScoreCountEntity,
  WeeklyScoreEntity,
} from '../features/leaderboards/leaderboard.entities';
import {
  ListingEntity,
  ThreadEntity,
  ThreadMessageEntity,
} from '../features/listings/listing.entities';
import { MapCellEntity, MapPinEntity } from '../features/map/map.entities';
import { PhotoEntity } from '../features/media/photo.entity';
import { VideoEntity } from '../features/media/video.entity';
import { ModerationActionEntity, ReportEntity } from '../features/moderation/moderation.entities';
import { PlantPhotoEntity } from '../features/plants/plant-photo.entity';
import { PlantEntity } from '../features/plants/plant.entity';
import { PostEntity, PostPhotoEntity } from '../features/posts/post.entities';
import { RatingEntity } from '../features/ratings/rating.entity';
import { ReelEntity, ReelUploadEntity } from '../features/reels/reel.entities';
import {
  ScoreAwardEntity,
  ScoreDayEntity,
  ScoreTotalEntity,
} from '../features/score/score.entities';
import { RateLimitEntity } from '../features/system/rate-limit.entity';
import { UserEntity } from '../features/users/user.entity';
import { ForecastEntity } from '../features/weather/forecast.entity';

export const entities = [
  ActivityEntity,
  AgendaPlanEntity,
  AuthorizationCodeEntity,
  BadgeEntity,
  BlockEntity,
  ChatMessageEntity,
  CommentEntity,
  DiagnosisEntity,
  EmailCodeEntity,
  FollowEntity,
  ForecastEntity,
  ForumReplyEntity,
  ForumTopicEntity,
  GardenEntity,
  HolidayCompletionEntity,
  HolidayLinkEntity,
  IdentificationEntity,
  ListingEntity,
  MapCellEntity,
  MapPinEntity,
  ModerationActionEntity,
  PhotoEntity,
  PlantEntity,
  PlantPhotoEntity,
  PlantRevisionEntity,
  PostEntity,
  PostPhotoEntity,
  RateLimitEntity,
  RatingEntity,
  RecoveryCheckEntity,
  ReelEntity,
  ReelUploadEntity,
  ReportEntity,
  ScoreAwardEntity,
  ScoreDayEntity,
  ScoreTotalEntity,
  SessionEntity,
  TaskEntity,
  ThreadEntity,
  ThreadMessageEntity,
  UserEntity,
  VideoEntity,
  WeeklyScoreCountEntity,
  WeeklyScoreEntity,
];
