import type { DockTab } from '../navigation/Dock';
import { AgendaScreen } from '../screens/agenda/AgendaScreen';
import { CommunityScreen } from '../screens/community/CommunityScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { MapScreen } from '../screens/map/MapScreen';
import { PlantsScreen } from '../screens/plants/PlantsScreen';

/** From left to right; the dock has room for five. */
export const DOCK_TABS = {
  Home: { screen: HomeScreen, icon: 'home', labelKey: 'home:title' },
  Plants: { screen: PlantsScreen, icon: 'leaf', labelKey: 'plants:title' },
  Agenda: { screen: AgendaScreen, icon: 'calendar', labelKey: 'agenda:title' },
  Community: { screen: CommunityScreen, icon: 'people', labelKey: 'community:title' },
  Map: { screen: MapScreen, icon: 'map', labelKey: 'map:title' },
} satisfies Record<string, DockTab>;
