import { bellRoutes } from '../screens/bell/routes';
import { plantRoutes } from '../screens/plants/routes';
import { scanRoutes } from '../screens/scan/routes';
import { settingsRoutes } from '../screens/settings/routes';

/** The screens that open over the dock, one line for each flow. */
export const ROUTES = {
  ...bellRoutes,
  ...plantRoutes,
  ...scanRoutes,
  ...settingsRoutes,
};
