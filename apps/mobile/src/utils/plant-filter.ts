import { getSearchSpellings, normalizeSearchText, type Plant } from '@plotling/contract';
import { isLiving } from './plant-mood';

export interface PlantFilter {
  searchText: string;
  /** Null for all zones. */
  zone: string | null;
}

/** Distinct zone names in alphabetical order. Names that differ only in case are one zone. */
export function listZones(plants: Plant[]): string[] {
  const zonesByKey = new Map<string, string>();
  for (const { zone } of plants) {
    if (zone) zonesByKey.set(zone.toLowerCase(), zone);
  }
  return [...zonesByKey.values()].sort((first, second) => first.localeCompare(second));
}

/** The matching plants, with dead and removed ones last. */
export function filterPlants(plants: Plant[], { searchText, zone }: PlantFilter): Plant[] {
  const searchWords = normalizeSearchText(searchText).split(' ');
  const matches = plants
    .filter((plant) => zone === null || plant.zone?.toLowerCase() === zone.toLowerCase())
    .filter((plant) =>
      getSearchSpellings(`${plant.commonName} ${plant.speciesName} ${plant.zone ?? ''}`).some(
        (spelling) => searchWords.every((word) => spelling.includes(word)),
      ),
    );

  return [
    ...matches.filter((plant) => isLiving(plant.status)),
    ...matches.filter((plant) => !isLiving(plant.status)),
  ];
}
