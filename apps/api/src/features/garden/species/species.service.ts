import type { Page, Species, SpeciesMatch } from '@plotling/contract';
import type { Actor, AppContext } from '../../../context';
import { createSinglePage } from '../../../database/keyset';
import { createNotFoundError } from '../../../lib/api-error';
import { getLocalDate } from '../../../lib/local-time';
import { getOwnGarden } from '../gardens/garden.service';
import {
  findCareSheet,
  localizeCareSheet,
  type SpeciesLocale,
} from '../../knowledge/species/species-catalog';
import { searchSpeciesNames } from '../../knowledge/species/species-search';
import { listOwnPlantNames } from './own-plants.queries';

export async function searchSpecies(
  context: AppContext,
  actor: Actor,
  query: string,
): Promise<Page<SpeciesMatch>> {
  const ownPlants = actor.gardenId ? await listOwnPlantNames(context, actor.gardenId) : [];
  return createSinglePage(searchSpeciesNames(query, actor.language, ownPlants));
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
