import { ChangeEmailScreen } from './ChangeEmailScreen';
import { ConfirmEmailScreen } from './ConfirmEmailScreen';
import { DisplayNameScreen } from './DisplayNameScreen';
import { GardenNameScreen } from './GardenNameScreen';
import { GardenPlaceScreen } from './GardenPlaceScreen';
import { SettingsScreen } from './SettingsScreen';

export const settingsRoutes = {
  Settings: SettingsScreen,
  DisplayName: DisplayNameScreen,
  ChangeEmail: ChangeEmailScreen,
  ConfirmEmail: ConfirmEmailScreen,
  GardenName: GardenNameScreen,
  GardenPlace: GardenPlaceScreen,
};
