import {
  getLocaleTag,
  listWindowMonths,
  type CareSheet,
  type CareSheetListItem,
  type CareSheetListQuery,
  type Language,
  type Page,
  type SpeciesFilter,
} from '@plotling/contract';
import { careSheets, commonNames } from '@plotling/data';
import { z } from 'zod';
import { createPage, decodeCursor } from '../../../database/keyset';
import { memoizeByKey } from '../../../lib/memoize';
import { findNearestWinter } from '../climate/frost-dates.rules';
import { getGardenWindows } from '../climate/garden-windows.rules';
import { isWinterHardy } from '../climate/hardiness.rules';
import { findCareSheet, getCommonName } from '../species/species-catalog';
import { searchSpeciesNames } from '../species/species-search';
import type { CareLocale } from './care-profile';

/** By name, those without a common name last. Weeds and invasive plants are only found by search. */
const listBrowsableSheets = memoizeByKey((language: Language) => {
  const collator = new Intl.Collator(getLocaleTag(language));
  const isUnnamed = (sheet: CareSheet) => !commonNames[language]?.[sheet.speciesName];
  const getName = (sheet: CareSheet) => getCommonName(sheet.speciesName, language);
  return careSheets
    .filter((sheet) => !sheet.isWeed && !sheet.isInvasive)
    .sort(
      (first, second) =>
        Number(isUnnamed(first)) - Number(isUnnamed(second)) ||
        collator.compare(getName(first), getName(second)),
    );
});

export function listCareSheets(
  query: CareSheetListQuery,
  locale: CareLocale,
): Page<CareSheetListItem> {
  const { language } = locale;
  const sheets = query.q
    ? searchSpeciesNames(query.q, language).flatMap(
        (match) => findCareSheet(match.speciesName) ?? [],
      )
    : listBrowsableSheets(language);
  const sortKeySchema = z.tuple([
    z
      .string()
      .transform((speciesName) => sheets.findIndex((sheet) => sheet.speciesName === speciesName))
      .pipe(z.int().min(0)),
  ]);
  const [previousIndex] = decodeCursor(query.cursor, sortKeySchema) ?? [-1];

  const rows = sheets
    .slice(previousIndex + 1)
    .filter(createSheetPredicate(query, locale))
    .slice(0, query.limit + 1)
    .map(({ speciesName, scientificName, growthForm, accentColor }) => ({
      speciesName,
      scientificName,
      commonName: getCommonName(speciesName, language),
      growthForm,
      accentColor,
    }));
  return createPage(rows, query.limit, (row) => [row.speciesName]);
}

function createSheetPredicate(filter: SpeciesFilter, { climate, today }: CareLocale) {
  const { place, light, pets, bloomMonth } = filter;
  const winter = filter.winter ? findNearestWinter(climate, today) : null;
  return (sheet: CareSheet): boolean =>
    (!place || (place === 'indoor') === (sheet.usualExposure === 'indoor')) &&
    (!light || sheet.light === light) &&
    (!pets || (sheet.toxicity.cats === 'safe' && sheet.toxicity.dogs === 'safe')) &&
    (!filter.winter || isWinterHardy(sheet, winter)) &&
    (!bloomMonth ||
      listWindowMonths(getGardenWindows(sheet, 'bloom', climate).months).includes(bloomMonth));
}
