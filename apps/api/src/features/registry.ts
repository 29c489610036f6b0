import type { RouteModule } from '../http/route-module';
import type { JobDefinition } from '../jobs/job';
import { registerAboutRoutes } from './account/about/about.routes';
import { deleteAccountFilesJob, purgeAccountJob } from './overview/user-data/account.jobs';
import { registerAccountRoutes } from './overview/user-data/account.routes';
import { registerDeletionPageRoutes } from './overview/user-data/deletion-page.routes';
import { registerActivityRoutes } from './community/activity/activity.routes';
import { deleteCancelledTasksJob, refreshAgendasJob } from './garden/agenda/agenda.jobs';
import { registerAgendaRoutes } from './garden/agenda/agenda.routes';
import { registerTaskRoutes } from './garden/agenda/task.routes';
import { registerWateringLogRoutes } from './garden/agenda/watering-log.routes';
import { registerAssistantRoutes } from './garden/assistant/assistant.routes';
import { deleteExpiredCredentialsJob } from './account/auth/auth.jobs';
import { registerEmailChangeRoutes } from './account/auth/email-change.routes';
import { registerSessionRoutes } from './account/auth/session.routes';
import { registerSignInRoutes } from './account/auth/sign-in.routes';
import { registerBadgeRoutes } from './community/badges/badge.routes';
import { registerBlockRoutes } from './community/blocks/block.routes';
import { registerCareRoutes } from './garden/care/care.routes';
import { registerCommentRoutes } from './community/comments/comment.routes';
import { registerDiagnosisRoutes } from './garden/diagnoses/diagnosis.routes';
import { registerFollowRoutes } from './community/follows/follow.routes';
import { registerReplyRoutes } from './community/forum/reply.routes';
import { registerSuggestionRoutes } from './community/forum/suggestion.routes';
import { registerTopicRoutes } from './community/forum/topic.routes';
import { registerGardenSharingRoutes } from './community/sharing/sharing.routes';
import { registerGardenPageRoutes } from './community/garden-pages/garden-page.routes';
import { registerHolidayLinkRoutes } from './garden/holiday/holiday-link.routes';
import { registerRoundRoutes } from './garden/holiday/round.routes';
import { registerHomeRoutes } from './overview/home/home.routes';
import { registerIdentificationRoutes } from './garden/identification/identification.routes';
import { backfillElevationsJob } from './garden/gardens/garden.jobs';
import { compactLeaderboardsJob } from './community/leaderboards/leaderboard.jobs';
import { registerLeaderboardRoutes } from './community/leaderboards/leaderboard.routes';
import { registerListingRoutes } from './community/listings/listing.routes';
import { registerThreadRoutes } from './community/listings/thread.routes';
import { compactMapJob } from './community/map/map.jobs';
import { registerMapRoutes } from './community/map/map.routes';
import { deleteMediaFilesJob, deleteUnusedPhotosJob } from './account/media/media.jobs';
import { registerMediaRoutes } from './account/media/media.routes';
import { deleteUnusedVideosJob } from './account/media/video.jobs';
import { registerVideoRoutes } from './account/media/video.routes';
import { registerModerationRoutes } from './community/moderation/moderation.routes';
import { registerPlantPhotoRoutes } from './garden/plants/plant-photo.routes';
import { registerPlantRoutes } from './garden/plants/plant.routes';
import { registerPostRoutes } from './community/posts/post.routes';
import { registerProgressRoutes } from './community/progress/progress.routes';
import { registerPublicGardenRoutes } from './community/public-pages/public-garden.routes';
import { registerRatingRoutes } from './community/ratings/rating.routes';
import { registerSocketRoutes } from './community/realtime/socket.routes';
import { recoverStalledReelsJob, renderReelJob } from './studio/reels/reel.jobs';
import { registerReelRoutes } from './studio/reels/reel.routes';
import { registerSoilRoutes } from './garden/soil/soil.routes';
import { registerSeasonalCareRoutes } from './garden/seasonal-care/seasonal-care.routes';
import { registerSpeciesRoutes } from './garden/species/species.routes';
import { deleteExpiredRateLimitsJob } from './account/system/system.jobs';
import { registerSystemRoutes } from './account/system/system.routes';
import { registerGuideRoutes } from './knowledge/guides/guide.routes';
import { registerTownRoutes } from './knowledge/towns/town.routes';
import { registerProfileRoutes } from './overview/profile/profile.routes';
import { registerWeatherRoutes } from './knowledge/weather/weather.routes';

export const routeModules: RouteModule[] = [
  registerAboutRoutes,
  registerAccountRoutes,
  registerActivityRoutes,
  registerAgendaRoutes,
  registerAssistantRoutes,
  registerBadgeRoutes,
  registerBlockRoutes,
  registerCareRoutes,
  registerCommentRoutes,
  registerDeletionPageRoutes,
  registerDiagnosisRoutes,
  registerEmailChangeRoutes,
  registerFollowRoutes,
  registerGardenPageRoutes,
  registerGardenSharingRoutes,
  registerGuideRoutes,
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
  registerProfileRoutes,
  registerProgressRoutes,
  registerPublicGardenRoutes,
  registerRatingRoutes,
  registerReelRoutes,
  registerReplyRoutes,
  registerRoundRoutes,
  registerSeasonalCareRoutes,
  registerSessionRoutes,
  registerSignInRoutes,
  registerSocketRoutes,
  registerSoilRoutes,
  registerSpeciesRoutes,
  registerSystemRoutes,
  registerTaskRoutes,
  registerThreadRoutes,
  registerSuggestionRoutes,
  registerTopicRoutes,
  registerTownRoutes,
  registerVideoRoutes,
  registerWateringLogRoutes,
  registerWeatherRoutes,
];

export const jobDefinitions: JobDefinition[] = [
  backfillElevationsJob,
  compactLeaderboardsJob,
  compactMapJob,
  deleteAccountFilesJob,
  deleteCancelledTasksJob,
  deleteExpiredCredentialsJob,
  deleteExpiredRateLimitsJob,
  deleteMediaFilesJob,
  deleteUnusedPhotosJob,
  deleteUnusedVideosJob,
  purgeAccountJob,
  recoverStalledReelsJob,
  refreshAgendasJob,
  renderReelJob,
];
