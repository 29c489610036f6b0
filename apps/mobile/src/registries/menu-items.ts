import type { Destination } from '../navigation/types';

/** The pills of the menu on Home, from top to bottom. */
export const MENU_ITEMS: Destination[] = [
  { route: 'Library', icon: 'book-outline', labelKey: 'library:title' },
  { route: 'MyPage', icon: 'flower-outline', labelKey: 'gardenPage:myPage' },
  { route: 'Studio', icon: 'film-outline', labelKey: 'studio:title' },
  { route: 'Progress', icon: 'trophy-outline', labelKey: 'progress:title' },
  { route: 'Settings', icon: 'settings-outline', labelKey: 'settings:title' },
];
