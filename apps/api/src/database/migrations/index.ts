import { CreateCoreTables } from './1799436176529-create-core-tables';
import { CreateDiagnoses } from './1799436493840-create-diagnoses';
import { CreateCommunityTables } from './1799436572321-create-community-tables';
import { CreateCommunityTriggers } from './1799436572322-create-community-triggers';
import { CreateNearbyMapProgressTables } from './1799437205787-create-nearby-map-progress-tables';
import { CreateNearbyMapProgressTriggers } from './1799437205788-create-nearby-map-progress-triggers';
import { CreateChatMessages } from './1799437789411-create-chat-messages';
import { CreateReels } from './1799437998924-create-reels';
import { AddSoilAndHoliday } from './1799440229664-add-soil-and-holiday';
import { AddRegionHistograms } from './1799441668820-add-region-histograms';
import { AddPlantRevisions } from './1799446525483-add-plant-revisions';
import { AddPlantCount } from './1799446990000-add-plant-count';
import { AddDueTaskSummary } from './1799447827418-add-due-task-summary';
import { IndexPhotoDates } from './1799451937901-index-photo-dates';
import { AddStorageUsageAndAccountPurge } from './1799493877853-add-storage-usage-and-account-purge';
import { AddTaskProblemAndSnoozeOrigin } from './1799493889118-add-task-problem-and-snooze-origin';
import { AddVarietyAndElevation } from './1799494151867-add-variety-and-elevation';
import { AddScreeningAndSuspension } from './1799493891939-add-screening-and-suspension';
import { AddPlantingAndWateringDays } from './1799496026095-add-planting-and-watering-days';
import { AddSeasonalCare } from './1799496632977-add-seasonal-care';
import { NotifyAchievementChanges } from './1799498100000-notify-achievement-changes';
import { AddSpeciesSuggestions } from './1799497826052-add-species-suggestions';

export const migrations = [
  CreateCoreTables,
  CreateDiagnoses,
  CreateCommunityTables,
  CreateCommunityTriggers,
  CreateNearbyMapProgressTables,
  CreateNearbyMapProgressTriggers,
  CreateChatMessages,
  CreateReels,
  AddSoilAndHoliday,
  AddRegionHistograms,
  AddPlantRevisions,
  AddPlantCount,
  AddDueTaskSummary,
  IndexPhotoDates,
  AddStorageUsageAndAccountPurge,
  AddTaskProblemAndSnoozeOrigin,
  AddVarietyAndElevation,
  AddScreeningAndSuspension,
  AddPlantingAndWateringDays,
  AddSeasonalCare,
  NotifyAchievementChanges,
  AddSpeciesSuggestions,
];
