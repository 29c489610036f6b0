import type { CareSheet, Language, Species } from '@plotling/contract';
import { careSheets, commonNames } from '@plotling/data';
import {
  getSeason,
  hasSeasons,
  localizeWindows,
  type GardenClimate,
} from '../climate/climate.rules';

const careSheetsByName = new Map(careSheets.map((sheet) => [sheet.speciesName, sheet]));

export interface SpeciesLocale {
  language: Language;
  climate: GardenClimate;
  today: string;
}

export function findCareSheet(speciesName: string): CareSheet | undefined {
  return careSheetsByName.get(speciesName);
}

/** The kinds among which a general sheet's question chooses, commonest first. */
export function listQuestionKinds(speciesName: string): CareSheet[] {
  const answers = findCareSheet(speciesName)?.kindQuestion?.answers ?? [];
  return answers.flatMap((answer) => findCareSheet(answer.speciesName) ?? []);
}

/** Falls back to `speciesName` for free text and where the language has no name. */
export function getCommonName(speciesName: string, language: Language): string {
  const name = commonNames[language]?.[speciesName]?.[0];
  return name ? name.charAt(0).toUpperCase() + name.slice(1) : speciesName;
}

export function localizeCareSheet(sheet: CareSheet, locale: SpeciesLocale): Species {
  const { language, climate, today } = locale;
  return {
    ...sheet,
    commonName: getCommonName(sheet.speciesName, language),
    isSeasonal: hasSeasons(climate),
    season: getSeason(today, climate),
    pruneWindows: localizeWindows(sheet.pruneWindows, climate),
    harvestWindows: localizeWindows(sheet.harvestWindows, climate),
    bloomWindows: localizeWindows(sheet.bloomWindows, climate),
  };
}
