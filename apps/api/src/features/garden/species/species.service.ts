import type { Page, Species, SpeciesMatch } from '@plotling/contract';
import type { Actor, AppContext } from '../../../context';
import { createSinglePage } from '../../../database/keyset';
import { createNotFoundError } from '../../../lib/api-error';
import { getLocalDate } from '../../../lib/local-time';
import { getOwnGarden } from '../gardens/garden.service';
import type { CareLocale } from '../../knowledge/care/care-profile';
import { findCareSheet, localizeCareSheet } from '../../knowledge/species/species-catalog';
import { searchSpeciesNames } from '../../knowledge/species/species-search';
import { listOwnPlantNames } from './own-plants.queries';

const TEMPERATE_SITE: CareLocale['climate'] = {
  lat: 50,
  lng: 5,
  elevationM: 100,
  climateZone: 'oceanic',
  soilType: 'loam',
};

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
export async function getSpeciesLocale(context: AppContext, actor: Actor): Promise<CareLocale> {
  const climate = actor.gardenId
    ? await getOwnGarden(context, actor)
    : { ...TEMPERATE_SITE, timeZone: actor.timeZone };
  const today = getLocalDate(context.clock.now(), climate.timeZone);
  return { language: actor.language, climate, today };
}
