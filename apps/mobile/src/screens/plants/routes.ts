import { EditPlantScreen } from './EditPlantScreen';
import { NewPlantScreen } from './NewPlantScreen';
import { PlantDetailScreen } from './PlantDetailScreen';
import { SpeciesSearchScreen } from './SpeciesSearchScreen';

export const plantRoutes = {
  SpeciesSearch: SpeciesSearchScreen,
  NewPlant: NewPlantScreen,
  EditPlant: EditPlantScreen,
  PlantDetail: PlantDetailScreen,
};
