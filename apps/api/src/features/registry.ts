import type { RouteModule } from '../http/route-module';
import type { JobDefinition } from '../jobs/job';
import { registerAboutRoutes } from './about/about.routes';
import { deleteAccountFilesJob } from './account/account.jobs';
import { registerAccountRoutes } from './account/account.routes';
import { registerDeletionPageRoutes } from './account/deletion-page.routes';
import { registerActivityRoutes } from './activity/activity.routes';
import { deleteCancelledTasksJob, refreshAgendasJob } from './agenda/agenda.jobs';
import { registerAgendaRoutes } from './agenda/agenda.routes';
import { registerTaskRoutes } from './agenda/task.routes';
import { registerAssistantRoutes } from './assistant/assistant.routes';
import { deleteExpiredCredentialsJob } from './auth/auth.jobs';
import { registerSessionRoutes } from './auth/session.routes';
import { registerSignInRoutes } from './auth/sign-in.routes';
import { registerBadgeRoutes } from './badges/badge.routes';
import { registerBlockRoutes } from './blocks/block.routes';
import { registerCommentRoutes } from './comments/comment.routes';
import { registerDiagnosisRoutes } from './diagnoses/diagnosis.routes';
import { registerFollowRoutes } from './follows/follow.routes';
import { registerReplyRoutes } from './forum/reply.routes';
import { registerTopicRoutes } from './forum/topic.routes';
import { registerGardenRoutes } from './gardens/garden.routes';
import { registerHolidayLinkRoutes } from './holiday/holiday-link.routes';
import { registerRoundRoutes } from './holiday/round.routes';
import { registerHomeRoutes } from './home/home.routes';
import { registerIdentificationRoutes } from './identification/identification.routes';
import { compactLeaderboardsJob } from './leaderboards/leaderboard.jobs';
import { registerLeaderboardRoutes } from './leaderboards/leaderboard.routes';
import { registerListingRoutes } from './listings/listing.routes';
import { registerThreadRoutes } from './listings/thread.routes';
import { compactMapJob } from './map/map.jobs';
import { registerMapRoutes } from './map/map.routes';
import { deleteMediaFilesJob, deleteUnusedPhotosJob } from './media/media.jobs';
import { registerMediaRoutes } from './media/media.routes';
import { deleteUnusedVideosJob } from './media/video.jobs';
import { registerVideoRoutes } from './media/video.routes';
import { registerModerationRoutes } from './moderation/moderation.routes';
import { registerPlantPhotoRoutes } from './plants/plant-photo.routes';
import { registerPlantRoutes } from './plants/plant.routes';
import { registerPostRoutes } from './posts/post.routes';
import { registerProgressRoutes } from './progress/progress.routes';
import { registerPublicGardenRoutes } from './public-pages/public-garden.routes';
import { registerRatingRoutes } from './ratings/rating.routes';
import { registerSocketRoutes } from './realtime/socket.routes';
import { recoverStalledReelsJob, renderReelJob } from './reels/reel.jobs';
import { registerReelRoutes } from './reels/reel.routes';
import { registerSoilRoutes } from './soil/soil.routes';
import { registerSpeciesRoutes } from './species/species.routes';
import { deleteExpiredRateLimitsJob } from './system/system.jobs';
import { registerSystemRoutes } from './system/system.routes';
import { registerTownRoutes } from './towns/town.routes';
import { registerUserRoutes } from './users/user.routes';
import { registerWeatherRoutes } from './weather/weather.routes';

export const routeModules: RouteModule[] = [
  registerAboutRoutes,
  registerAccountRoutes,
  registerActivityRoutes,
  registerAgendaRoutes,
  registerAssistantRoutes,
  registerBadgeRoutes,
  registerBlockRoutes,
  registerCommentRoutes,
  registerDeletionPageRoutes,
  registerDiagnosisRoutes,
  registerFollowRoutes,
  registerGardenRoutes,
  registerHolidayLinkRoutes,
  registerHomeRoutes,
  registerIdentificationRoutes,
  registerLeaderboardRoutes,
  registerListingRoutes,
  registerMapRoutes,
  registerMediaRoutes,
  registerModerationRoutes,
  registerPlantPhotoRoutes,
  registerPlantRoutes,
  registerPostRoutes,
  registerProgressRoutes,
  registerPublicGardenRoutes,
  registerRatingRoutes,
  registerReelRoutes,
  registerReplyRoutes,
  registerRoundRoutes,
  registerSessionRoutes,
  registerSignInRoutes,
  registerSocketRoutes,
  registerSoilRoutes,
  registerSpeciesRoutes,
  registerSystemRoutes,
  registerTaskRoutes,
  registerThreadRoutes,
  registerTopicRoutes,
  registerTownRoutes,
  registerUserRoutes,
  registerVideoRoutes,
  registerWeatherRoutes,
];

export const jobDefinitions: JobDefinition[] = [
  compactLeaderboardsJob,
  compactMapJob,
  deleteAccountFilesJob,
  deleteCancelledTasksJob,
  deleteExpiredCredentialsJob,
  deleteExpiredRateLimitsJob,
  deleteMediaFilesJob,
  deleteUnusedPhotosJob,
  deleteUnusedVideosJob,
  recoverStalledReelsJob,
  refreshAgendasJob,
  renderReelJob,
];
