import { REEL_LIMITS, type ReelTemplate, type StudioPhoto } from '@plotling/contract';
import type { Option } from '../../components';
import type { DraftPhoto } from '../../utils/local-photo';

type StudioPlant = StudioPhoto['plants'][number];

/** Oldest first. A photo without a capture time counts as taken at upload, so it comes last. */
export function sortByCaptureTime<Item extends DraftPhoto>(photos: Item[]): Item[] {
  const getTime = ({ takenAt }: Item) => (takenAt ? Date.parse(takenAt) : Number.MAX_SAFE_INTEGER);
  return [...photos].sort((first, second) => getTime(first) - getTime(second));
}

export function filterByPlant(photos: StudioPhoto[], plantId: string | undefined): StudioPhoto[] {
  return photos.filter((photo) => photo.plants.some((plant) => plant.id === plantId));
}

/** The plants that have photos, with the most photographed first. */
export function listPlantOptions(photos: StudioPhoto[]): Option<string>[] {
  const plantsById = new Map<string, StudioPlant & { photoCount: number }>();
  for (const plant of photos.flatMap((photo) => photo.plants)) {
    const photoCount = (plantsById.get(plant.id)?.photoCount ?? 0) + 1;
    plantsById.set(plant.id, { ...plant, photoCount });
  }
  const plants = [...plantsById.values()].sort(
    (first, second) => second.photoCount - first.photoCount,
  );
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

export function preselectPhotos(
  template: ReelTemplate,
  photos: StudioPhoto[],
  plantId: string | undefined,
): StudioPhoto[] {
  if (template === 'reel') return [];
  const matches =
    template === 'weekly'
      ? photos.filter((photo) => photo.isFromThisWeek)
      : filterByPlant(photos, plantId);
  return sampleEvenly(sortByCaptureTime(matches), REEL_LIMITS.maxPhotoCount);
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
