import { findCareSheet } from '../../../knowledge/species/species-catalog';
import type { PlantReference } from '../../../knowledge/species/names/mention-matches';
import type { GardenSnapshot, Subject } from './fact';

const MAX_SUBJECTS = 4;

/** One subject for each of the first species in `references`. */
export function createSubjects(references: PlantReference[], garden: GardenSnapshot): Subject[] {
  const speciesNames = [...new Set(references.map((reference) => reference.speciesName))];
  const plantIds = new Set(references.map((reference) => reference.plantId));

  return speciesNames.slice(0, MAX_SUBJECTS).map((speciesName, index) => {
    const speciesPlants = garden.plants.filter((plant) => plant.speciesName === speciesName);
    const namedPlants = speciesPlants.filter((plant) => plantIds.has(plant.id));
    return {
      key: `p${index + 1}`,
      speciesName,
      careSheet: findCareSheet(speciesName),
      plants: namedPlants.length > 0 ? namedPlants : speciesPlants,
    };
  });
}
