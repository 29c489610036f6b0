import type { Page, Species, SpeciesMatch } from '@plotling/contract';
import type { Actor, AppContext } from '../../../context';
import { createSinglePage } from '../../../database/keyset';
import { createNotFoundError } from '../../../lib/api-error';
import { getLocalDate } from '../../../lib/local-time';
import { getOwnGarden } from '../../garden/gardens/garden.service';
import { findCareSheet, localizeCareSheet, type SpeciesLocale } from './species-catalog';
import { resolveCareSheet, searchCareSheets } from './species-search';

const MAX_RESULTS = 20;

export async function searchSpecies(
  context: AppContext,
  actor: Actor,
  query: string,
): Promise<Page<SpeciesMatch>> {
  const locale = await getSpeciesLocale(context, actor);
  const sheets = searchCareSheets(query, actor.language).slice(0, MAX_RESULTS);
  const exactSheet = resolveCareSheet(query, actor.language);
  return createSinglePage(
    sheets.map((sheet) => ({
      ...localizeCareSheet(sheet, locale),
      isExactMatch: sheet === exactSheet,
    })),
  );
}

export async function getSpecies(
  context: AppContext,
  actor: Actor,
  speciesName: string,
): Promise<Species> {
  const sheet = findCareSheet(speciesName);
  if (!sheet) throw createNotFoundError('care sheet', speciesName);
  return localizeCareSheet(sheet, await getSpeciesLocale(context, actor));
}

/** A user without a garden gets the sheets' own climate. */
export async function getSpeciesLocale(context: AppContext, actor: Actor): Promise<SpeciesLocale> {
  const climate = actor.gardenId
    ? await getOwnGarden(context, actor)
    : { lat: 50, climateZone: 'oceanic' as const, timeZone: actor.timeZone };
  const today = getLocalDate(context.clock.now(), climate.timeZone);
  return { language: actor.language, climate, today };
}
