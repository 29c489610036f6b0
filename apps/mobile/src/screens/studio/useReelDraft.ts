import {
  DEFAULT_MOOD_BY_TEMPLATE,
  REEL_LIMITS,
  sortByCaptureTime,
  type ReelTemplate,
  type StudioPhotoFilter,
  type StudioPlant,
} from '@plotling/contract';
import { useMemo, useState } from 'react';
import { useAllStudioPhotos, useStudioPhotos } from '../../hooks/queries/reels';
import { getPhotoKey, type DraftPhoto, type LocalPhoto } from '../../utils/local-photo';
import { listPlantOptions, moveItem, preselectPhotos } from './photo-selection';

const { minPhotoCount, maxPhotoCount } = REEL_LIMITS;

function getPreselectionFilter(template: ReelTemplate, plantId?: string): StudioPhotoFilter | null {
  if (template === 'weekly') return { period: 'thisWeek' };
  return plantId ? { plantId } : null;
}

/** The choices for a new video. A timelapse is limited to one of `plants` and ordered by date. */
export function useReelDraft(template: ReelTemplate, plants: StudioPlant[]) {
  const isTimelapse = template === 'timelapse';
  const plantOptions = useMemo(() => listPlantOptions(plants), [plants]);
  const [plantId, setPlantId] = useState(plants[0]?.id);
  const photosQuery = useStudioPhotos(plantId);
  const preselectionQuery = useAllStudioPhotos(getPreselectionFilter(template, plantId));
  const preselection: DraftPhoto[] = preselectPhotos(preselectionQuery.data ?? []);
  const [editedSelection, setEditedSelection] = useState<DraftPhoto[] | null>(null);
  const [libraryPhotos, setLibraryPhotos] = useState<LocalPhoto[]>([]);
  const [mood, setMood] = useState(DEFAULT_MOOD_BY_TEMPLATE[template]);
  const selection = editedSelection ?? preselection;

  function editSelection(edit: (current: DraftPhoto[]) => DraftPhoto[]) {
    setEditedSelection((current) => {
      const edited = edit(current ?? preselection);
      return isTimelapse ? sortByCaptureTime(edited) : edited;
    });
  }

  function selectPhoto(photo: DraftPhoto) {
    editSelection((current) => [...current, photo].slice(0, maxPhotoCount));
  }

  function deselectPhoto(photo: DraftPhoto) {
    editSelection((current) =>
      current.filter((other) => getPhotoKey(other) !== getPhotoKey(photo)),
    );
  }

  function addLibraryPhoto(photo: LocalPhoto) {
    setLibraryPhotos((current) => [...current, photo]);
    selectPhoto(photo);
  }

  function movePhoto(fromIndex: number, toIndex: number) {
    editSelection((current) => moveItem(current, fromIndex, toIndex));
  }

  function selectPlant(newPlantId: string) {
    if (newPlantId === plantId) return;
    setPlantId(newPlantId);
    setEditedSelection(null);
  }

  return {
    isTimelapse,
    plantOptions,
    plantId,
    candidates: { ...photosQuery, items: [...libraryPhotos, ...photosQuery.items] },
    /** In the video's order. */
    photos: selection,
    mood,
    isDirty: editedSelection !== null && selection.length > 0,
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
