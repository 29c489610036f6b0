import { DisplayNameScreen } from './DisplayNameScreen';
import { GardenNameScreen } from './GardenNameScreen';
import { GardenPlaceScreen } from './GardenPlaceScreen';
import { SettingsScreen } from './SettingsScreen';

export const settingsRoutes = {
  Settings: SettingsScreen,
  DisplayName: DisplayNameScreen,
  GardenName: GardenNameScreen,
  GardenPlace: GardenPlaceScreen,
};
