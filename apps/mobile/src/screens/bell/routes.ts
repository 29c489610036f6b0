import { BellScreen } from './BellScreen';

export const bellRoutes = { Bell: BellScreen };
