import { aboutRoutes } from '../screens/about/routes';
import { agendaRoutes } from '../screens/agenda/routes';
import { assistantRoutes } from '../screens/assistant/routes';
import { bellRoutes } from '../screens/bell/routes';
import { communityRoutes } from '../screens/community/routes';
import { diagnoseRoutes } from '../screens/diagnose/routes';
import { filmRoutes } from '../screens/film/routes';
import { forumRoutes } from '../screens/forum/routes';
import { gardenPageRoutes } from '../screens/garden-page/routes';
import { holidayRoutes } from '../screens/holiday/routes';
import { libraryRoutes } from '../screens/library/routes';
import { moderationRoutes } from '../screens/moderation/routes';
import { nearbyRoutes } from '../screens/nearby/routes';
import { plantRoutes } from '../screens/plants/routes';
import { postRoutes } from '../screens/posts/routes';
import { progressRoutes } from '../screens/progress/routes';
import { recoveryRoutes } from '../screens/recovery/routes';
import { scanRoutes } from '../screens/scan/routes';
import { seasonalCareRoutes } from '../screens/seasonal-care/routes';
import { settingsRoutes } from '../screens/settings/routes';
import { studioRoutes } from '../screens/studio/routes';

/** The screens that open over the dock, one line for each flow. */
export const ROUTES = {
  ...aboutRoutes,
  ...agendaRoutes,
  ...assistantRoutes,
  ...bellRoutes,
  ...communityRoutes,
  ...diagnoseRoutes,
  ...filmRoutes,
  ...forumRoutes,
  ...gardenPageRoutes,
  ...holidayRoutes,
  ...libraryRoutes,
  ...moderationRoutes,
  ...nearbyRoutes,
  ...plantRoutes,
  ...postRoutes,
  ...progressRoutes,
  ...recoveryRoutes,
  ...scanRoutes,
  ...seasonalCareRoutes,
  ...settingsRoutes,
  ...studioRoutes,
};
