import type { CareSheet, Language, Species } from '@plotling/contract';
import { careSheets, commonNames } from '@plotling/data';
import { getSeason, hasSeasons, type GardenClimate } from '../climate/climate.rules';
import { getGardenWindows } from '../climate/garden-windows.rules';
import { createMultimap } from '../../../lib/multimap';
import { removeSafeLevels } from './toxicity.rules';

const GENUS_OR_BINOMIAL = /^[A-Z][a-z]+( [a-z-]+)?$/;

const careSheetsByName = new Map(careSheets.map((sheet) => [sheet.speciesName, sheet]));
const careSheetsByGenus = createMultimap(careSheets, (sheet) =>
  [sheet.speciesName, ...sheet.synonyms].map((name) => getGenus(name).toLowerCase()),
);

export interface SpeciesLocale {
  language: Language;
  climate: GardenClimate;
  today: string;
}

/** The species' own sheet, or else one derived from its genus's. */
export function findCareSheet(speciesName: string): CareSheet | undefined {
  return careSheetsByName.get(speciesName) ?? findGenusSheet(speciesName);
}

export function hasOwnCareSheet(speciesName: string): boolean {
  return careSheetsByName.has(speciesName);
}

/** The key of a kind's general sheet, or else its own. Undefined without a sheet of its own. */
export function findGeneralSpeciesName(speciesName: string): string | undefined {
  const sheet = careSheetsByName.get(speciesName);
  return sheet?.kindOf ?? sheet?.speciesName;
}

/** A relative may be poisonous, so it inherits the care, but no `safe` level and no harvest. */
export function findGenusSheet(speciesName: string): CareSheet | undefined {
  if (!GENUS_OR_BINOMIAL.test(speciesName) || hasOwnCareSheet(speciesName)) return undefined;
  const sheet = findFallbackSheet(getGenus(speciesName));
  return (
    sheet && {
      ...sheet,
      speciesName,
      scientificName: undefined,
      kindOf: sheet.speciesName,
      // Its answers are sheets with a toxicity of their own.
      kindQuestion: undefined,
      toxicity: removeSafeLevels(sheet.toxicity),
      ediblePart: undefined,
      harvestWindows: [],
      regionalWindows: undefined,
      ripeness: undefined,
      sowing: undefined,
    }
  );
}

/** The sheet that is marked for it, or else a sheet for the whole genus that is its only one. */
export function findFallbackSheet(genus: string): CareSheet | undefined {
  const sheets = listGenusSheets(genus).filter((sheet) => getGenus(sheet.speciesName) === genus);
  return sheets.find(
    (sheet) => sheet.isGenusFallback || (sheets.length === 1 && sheet.speciesName === genus),
  );
}

/** Undefined for a species' own sheet. */
export function getFallbackGenus({ speciesName }: CareSheet): string | undefined {
  return hasOwnCareSheet(speciesName) ? undefined : getGenus(speciesName);
}

/** Includes the sheets that have a synonym in `genus`. Case is ignored. */
export function listGenusSheets(genus: string): CareSheet[] {
  return careSheetsByGenus.get(genus.toLowerCase()) ?? [];
}

export function getGenus(scientificName: string): string {
  return scientificName.replace(/ .*/, '');
}

/** The kinds among which a general sheet's question chooses, commonest first. */
export function listQuestionKinds(speciesName: string): CareSheet[] {
  const answers = findCareSheet(speciesName)?.kindQuestion?.answers ?? [];
  return answers.flatMap((answer) => findCareSheet(answer.speciesName) ?? []);
}

/** `speciesName` without the label of a kind. Free text stays as it is. */
export function getScientificName(speciesName: string): string {
  return careSheetsByName.get(speciesName)?.scientificName ?? speciesName;
}

/** Falls back to the scientific name where the language has no name. */
export function getCommonName(speciesName: string, language: Language): string {
  const name = commonNames[language]?.[speciesName]?.[0];
  return name ? name.charAt(0).toUpperCase() + name.slice(1) : getScientificName(speciesName);
}

export function localizeCareSheet(sheet: CareSheet, locale: SpeciesLocale): Species {
  const { language, climate, today } = locale;
  return {
    ...sheet,
    commonName: getCommonName(sheet.speciesName, language),
    fallbackGenus: getFallbackGenus(sheet),
    isSeasonal: hasSeasons(climate),
    season: getSeason(today, climate),
    pruneWindows: getGardenWindows(sheet, 'prune', climate).months,
    harvestWindows: getGardenWindows(sheet, 'harvest', climate).months,
    bloomWindows: getGardenWindows(sheet, 'bloom', climate).months,
  };
}
