import type {
  CareProfile,
  CareSheetListItem,
  CareSheetListQuery,
  Page,
  SharedCareProfile,
  SnapshotQuery,
  SnapshotReply,
} from '@plotling/contract';
import type { Actor, AppContext } from '../../../context';
import { createNotFoundError } from '../../../lib/api-error';
import { createSnapshot, toSnapshotReply } from '../../../lib/snapshot';
import { requireGardenId } from '../../access/garden-access';
import { createPlantProfile, createSpeciesProfile } from '../../knowledge/care/care-profile';
import { listCareSheets } from '../../knowledge/care/care-sheet-list';
import type { GardenPlant } from '../../knowledge/climate/life-stage.rules';
import { findCareSheet } from '../../knowledge/species/species-catalog';
import { getOwnPlantEntity } from '../plants/plant-list.service';
import { PlantEntity } from '../plants/plant.entity';
import { getSpeciesLocale } from '../species/species.service';

export async function browseCareSheets(
  context: AppContext,
  actor: Actor,
  query: CareSheetListQuery,
): Promise<Page<CareSheetListItem>> {
  return listCareSheets(query, await getSpeciesLocale(context, actor));
}

export async function getSpeciesCare(
  context: AppContext,
  actor: Actor,
  speciesName: string,
): Promise<CareProfile> {
  const careSheet = findCareSheet(speciesName);
  if (!careSheet) throw createNotFoundError('care sheet', speciesName);
  return createSpeciesProfile(careSheet, await getSpeciesLocale(context, actor));
}

export async function getPlantCare(
  context: AppContext,
  actor: Actor,
  plantId: string,
): Promise<CareProfile> {
  const plant = await getOwnPlantEntity(context, actor, plantId);
  const careSheet = findCareSheet(plant.speciesName);
  if (!careSheet) throw createNotFoundError('care sheet of plant', plantId);
  return createPlantProfile({ ...plant, careSheet }, await getSpeciesLocale(context, actor));
}

/** The profiles of all the actor's plants that have a care sheet. */
export async function listOwnCareProfiles(
  context: AppContext,
  actor: Actor,
  query: SnapshotQuery,
): Promise<SnapshotReply<SharedCareProfile>> {
  const plants = await context.database.find(PlantEntity, {
    where: { gardenId: requireGardenId(actor) },
    order: { id: 'ASC' },
  });
  const locale = await getSpeciesLocale(context, actor);

  const profilesByKey = new Map<string, SharedCareProfile>();
  for (const entity of plants) {
    const careSheet = findCareSheet(entity.speciesName);
    if (!careSheet) continue;
    const plant = { ...entity, careSheet };
    const key = getProfileKey(plant);
    const shared = profilesByKey.get(key) ?? {
      plantIds: [],
      profile: createPlantProfile(plant, locale),
    };
    shared.plantIds.push(plant.id);
    profilesByKey.set(key, shared);
  }
  return toSnapshotReply(createSnapshot([...profilesByKey.values()]), query);
}

/** Everything of a plant on which its profile depends. */
function getProfileKey(plant: PlantEntity & GardenPlant): string {
  const { speciesName, exposure, summerExposure, isInGround, careSettings } = plant;
  return JSON.stringify([speciesName, exposure, summerExposure, isInGround, careSettings?.months]);
}
