import { GuideScreen } from './GuideScreen';
import { SpeciesScreen } from './SpeciesScreen';

export const libraryRoutes = {
  Guide: GuideScreen,
  Species: SpeciesScreen,
};
