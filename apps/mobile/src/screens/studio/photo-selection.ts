import { REEL_LIMITS, type StudioPhoto, type StudioPlant } from '@plotling/contract';
import type { Option } from '../../components';

export function listPlantOptions(plants: StudioPlant[]): Option<string>[] {
  return plants.map((plant) => ({ value: plant.id, label: getUniqueLabel(plant, plants) }));
}

/** Adds the zone to a name that occurs twice in `plants`, and a number if the zone does too. */
function getUniqueLabel(plant: StudioPlant, plants: StudioPlant[]): string {
  const sameNamePlants = plants.filter(({ commonName }) => commonName === plant.commonName);
  if (sameNamePlants.length === 1) return plant.commonName;

  const sameZonePlants = sameNamePlants.filter(({ zone }) => zone === plant.zone);
  const ordinal = sameZonePlants.length > 1 ? sameZonePlants.indexOf(plant) + 1 : null;
  return [plant.commonName, plant.zone, ordinal].filter(Boolean).join(' · ');
}

/** Takes photos newest first, as the server lists them, and returns them oldest first. */
export function preselectPhotos(photos: StudioPhoto[]): StudioPhoto[] {
  return sampleEvenly([...photos].reverse(), REEL_LIMITS.maxPhotoCount);
}

/** Keeps the first and the last item. */
function sampleEvenly<Item>(items: Item[], maxCount: number): Item[] {
  if (items.length <= maxCount) return items;
  const stride = (items.length - 1) / (maxCount - 1);
  const indexes = Array.from({ length: maxCount }, (_, index) => Math.round(index * stride));
  return items.filter((_, index) => indexes.includes(index));
}

export function moveItem<Item>(items: Item[], fromIndex: number, toIndex: number): Item[] {
  const result = [...items];
  const movedItems = result.splice(fromIndex, 1);
  result.splice(toIndex, 0, ...movedItems);
  return result;
}
