import { GardenTasksScreen } from './GardenTasksScreen';
import { PlantTasksScreen } from './PlantTasksScreen';

export const seasonalCareRoutes = { GardenTasks: GardenTasksScreen, PlantTasks: PlantTasksScreen };
