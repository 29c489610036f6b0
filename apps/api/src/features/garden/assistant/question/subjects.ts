import type { CareSheet } from '@plotling/contract';
import type { PlantReference } from '../../../knowledge/species/names/mention-matches';
import { findCareSheet } from '../../../knowledge/species/species-catalog';
import type { GardenSnapshot, OwnedPlant } from '../garden-snapshot';

const MAX_SUBJECTS = 4;

/** A species that a question is about. */
export interface Subject {
  speciesName: string;
  /** Undefined for a plant that was added as free text. */
  careSheet: CareSheet | undefined;
  /** Empty when the garden has none. */
  plants: OwnedPlant[];
}

/** One subject for each of the first species in `references`. */
export function createSubjects(references: PlantReference[], garden: GardenSnapshot): Subject[] {
  const speciesNames = [...new Set(references.map((reference) => reference.speciesName))];
  const plantIds = new Set(references.map((reference) => reference.plantId));

  return speciesNames.slice(0, MAX_SUBJECTS).map((speciesName) => {
    const speciesPlants = garden.plants.filter((plant) => plant.speciesName === speciesName);
    const namedPlants = speciesPlants.filter((plant) => plantIds.has(plant.id));
    return {
      speciesName,
      careSheet: findCareSheet(speciesName),
      plants: namedPlants.length > 0 ? namedPlants : speciesPlants,
    };
  });
}
