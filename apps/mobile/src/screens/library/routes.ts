import { GuideScreen } from './GuideScreen';
import { LibraryScreen } from './LibraryScreen';
import { PlantCareScreen } from './PlantCareScreen';
import { SpeciesScreen } from './SpeciesScreen';

export const libraryRoutes = {
  Library: LibraryScreen,
  Guide: GuideScreen,
  Species: SpeciesScreen,
  PlantCare: PlantCareScreen,
};
