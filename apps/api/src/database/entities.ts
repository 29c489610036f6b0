import { ActivityEntity } from '../features/community/activity/activity.entity';
import { AgendaPlanEntity } from '../features/garden/agenda/agenda-plan.entity';
import { PlantRevisionEntity } from '../features/garden/agenda/plant-revision.entity';
import { TaskEntity } from '../features/garden/agenda/task.entity';
import { ChatMessageEntity } from '../features/garden/assistant/chat-message.entity';
import { AuthorizationCodeEntity } from '../features/account/auth/authorization-code.entity';
import { EmailCodeEntity } from '../features/account/auth/email-code.entity';
import { SessionEntity } from '../features/account/auth/session.entity';
import { BadgeEntity } from '../features/garden/score/badge.entity';
import { BlockEntity } from '../features/community/blocks/block.entity';
import { CommentEntity } from '../features/community/comments/comment.entity';
import {
  DiagnosisEntity,
  RecoveryCheckEntity,
} from '../features/garden/diagnoses/diagnosis.entities';
import { FollowEntity } from '../features/community/follows/follow.entity';
import {
  ForumReplyEntity,
  ForumTopicEntity,
  ForumTopicPhotoEntity,
} from '../features/community/forum/forum.entities';
import { GardenEntity } from '../features/garden/gardens/garden.entity';
import {
  HolidayCompletionEntity,
  HolidayLinkEntity,
} from '../features/garden/holiday/holiday.entities';
import { IdentificationEntity } from '../features/garden/identification/identification.entity';
import { WeeklyScoreCountEntity } from '../features/community/leaderboards/leaderboard.entities';
import {
  ListingEntity,
  ThreadEntity,
  ThreadMessageEntity,
} from '../features/community/listings/listing.entities';
import { MapCellEntity, MapPinEntity } from '../features/community/map/map.entities';
import { PhotoEntity } from '../features/account/media/photo.entity';
import { VideoEntity } from '../features/account/media/video.entity';
import { ModerationActionEntity, ReportEntity } from '../features/community/review/review.entities';
import { PlantPhotoEntity } from '../features/garden/plants/plant-photo.entity';
import { PlantEntity } from '../features/garden/plants/plant.entity';
import { PostEntity, PostPhotoEntity } from '../features/community/posts/post.entities';
import { RatingEntity } from '../features/community/ratings/rating.entity';
import { ReelEntity, ReelUploadEntity } from '../features/studio/reels/reel.entities';
import {
  ScoreAwardEntity,
  ScoreDayEntity,
  ScoreTotalEntity,
  WeeklyScoreEntity,
} from '../features/garden/score/score.entities';
import { RateLimitEntity } from '../features/account/system/rate-limit.entity';
import { UserEntity } from '../features/account/users/user.entity';
import { ForecastEntity } from '../features/knowledge/weather/forecast.entity';
import { StorageUsageEntity } from '../features/account/media/storage-usage.entity';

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
  ForumTopicPhotoEntity,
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
  StorageUsageEntity,
  TaskEntity,
  ThreadEntity,
  ThreadMessageEntity,
  UserEntity,
  VideoEntity,
  WeeklyScoreCountEntity,
  WeeklyScoreEntity,
];
