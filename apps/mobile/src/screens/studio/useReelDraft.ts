import {
  DEFAULT_MOOD_BY_TEMPLATE,
  REEL_LIMITS,
  type ReelTemplate,
  type StudioPhoto,
} from '@plotling/contract';
import { useMemo, useState } from 'react';
import { getPhotoKey, type DraftPhoto, type LocalPhoto } from '../../utils/local-photo';
import {
  filterByPlant,
  listPlantOptions,
  moveItem,
  preselectPhotos,
  sortByCaptureTime,
} from './photo-selection';

const { minPhotoCount, maxPhotoCount } = REEL_LIMITS;

/** The choices for a new video. A timelapse is limited to one plant and ordered by date. */
export function useReelDraft(template: ReelTemplate, gardenPhotos: StudioPhoto[]) {
  const isTimelapse = template === 'timelapse';
  const plantOptions = useMemo(() => listPlantOptions(gardenPhotos), [gardenPhotos]);
  const [plantId, setPlantId] = useState(plantOptions[0]?.value);
  const [preselection] = useState(() => preselectPhotos(template, gardenPhotos, plantId));
  const [selection, setSelection] = useState<DraftPhoto[]>(preselection);
  const [libraryPhotos, setLibraryPhotos] = useState<LocalPhoto[]>([]);
  const [mood, setMood] = useState(DEFAULT_MOOD_BY_TEMPLATE[template]);

  function selectPhoto(photo: DraftPhoto) {
    setSelection((current) => [...current, photo].slice(0, maxPhotoCount));
  }

  function deselectPhoto(photo: DraftPhoto) {
    setSelection((current) => current.filter((other) => getPhotoKey(other) !== getPhotoKey(photo)));
  }

  function addLibraryPhoto(photo: LocalPhoto) {
    setLibraryPhotos((current) => [...current, photo]);
    selectPhoto(photo);
  }

  function movePhoto(fromIndex: number, toIndex: number) {
    setSelection((current) => moveItem(current, fromIndex, toIndex));
  }

  function selectPlant(newPlantId: string) {
    if (newPlantId === plantId) return;
    setPlantId(newPlantId);
    setSelection(preselectPhotos(template, gardenPhotos, newPlantId));
  }

  const candidates: DraftPhoto[] = [
    ...libraryPhotos,
    ...(isTimelapse ? sortByCaptureTime(filterByPlant(gardenPhotos, plantId)) : gardenPhotos),
  ];

  return {
    isTimelapse,
    plantOptions,
    plantId,
    candidates,
    /** In the video's order. */
    photos: isTimelapse ? sortByCaptureTime(selection) : selection,
    mood,
    isDirty: selection !== preselection && selection.length > 0,
    hasEnoughPhotos: selection.length >= minPhotoCount,
    freeSlotCount: maxPhotoCount - selection.length,
    selectPhoto,
    deselectPhoto,
    addLibraryPhoto,
    movePhoto,
    selectPlant,
    setMood,
  };
}

export type ReelDraft = ReturnType<typeof useReelDraft>;
