import { findCareSheet } from '../../../knowledge/species/species-catalog';
import { findForeignPlantNames, findPlantNames } from '../text/plant-names';
import type { GardenSnapshot, Subject } from './fact';

const MAX_SUBJECTS = 4;

/** Without `plantId`, it stands for every plant of the species. */
export interface PlantReference {
  speciesName: string;
  plantId?: string;
}

export function findNamedPlants(question: string, garden: GardenSnapshot): PlantReference[] {
  const matches = findPlantNames(question, garden.language, garden.plants);
  const foreignMatches = findForeignPlantNames(question, garden.language, garden.plants).filter(
    (foreign) =>
      !matches.some(
        (match) => foreign.startIndex < match.endIndex && match.startIndex < foreign.endIndex,
      ),
  );
  return [...matches, ...foreignMatches].map(({ speciesName, plantId }) => ({
    speciesName,
    plantId,
  }));
}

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
