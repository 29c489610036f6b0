import { compareZones, foldText, getZoneKey, type Plant } from '@plotling/contract';
import { isLiving } from './plant-mood';

const MIN_STEM_LENGTH = 3;
/** The most letters that a plural adds ("lil-ies") and replaces ("lil-y"). */
const MAX_ENDING_LENGTH = { typed: 3, name: 2 };

export interface PlantFilter {
  searchText: string;
  /** Null for all zones. */
  zone: string | null;
}

/** Distinct zone names in natural order. */
export function listZones(plants: Plant[]): string[] {
  const zonesByKey = new Map<string, string>();
  for (const { zone } of plants) {
    if (zone) zonesByKey.set(getZoneKey(zone), zone);
  }
  return [...zonesByKey.values()].sort(compareZones);
}

/** The matching plants, with dead and removed ones last. */
export function filterPlants(plants: Plant[], { searchText, zone }: PlantFilter): Plant[] {
  const typedWords = splitWords(searchText);
  const matches = plants
    .filter((plant) => zone === null || getZoneKey(plant.zone ?? '') === getZoneKey(zone))
    .filter((plant) => typedWords.length === 0 || hasAllWords(plant, typedWords));

  return [
    ...matches.filter((plant) => isLiving(plant.status)),
    ...matches.filter((plant) => !isLiving(plant.status)),
  ];
}

function hasAllWords(plant: Plant, typedWords: string[]): boolean {
  const { commonName, speciesCommonName, speciesName, variety, zone } = plant;
  const text = [commonName, speciesCommonName, speciesName, variety, zone].join(' ');
  const withExpandedUmlauts = text.normalize('NFD').replace(/([aou])\u0308/gi, '$1e');
  const words = splitWords(`${text} ${withExpandedUmlauts}`);
  return typedWords.every((typedWord) =>
    words.some((word) => word.includes(typedWord) || isInflectionOf(typedWord, word)),
  );
}

function isInflectionOf(typedWord: string, word: string): boolean {
  const stemLength = Math.max(
    MIN_STEM_LENGTH,
    typedWord.length - MAX_ENDING_LENGTH.typed,
    word.length - MAX_ENDING_LENGTH.name,
  );
  return (
    typedWord.length >= word.length && typedWord.slice(0, stemLength) === word.slice(0, stemLength)
  );
}

function splitWords(text: string): string[] {
  return foldText(text)
    .replace(/['’]/g, '')
    .split(/[\s.,;:()"/-]+/)
    .filter(Boolean);
}
