import type { Candidate, FrameAnalysis, Photo, Plant } from '@plotling/contract';
import type { ApiErrorCode } from '../../services/api-error';
import { isLiving } from '../../utils/plant-mood';

interface AnalyzedFrame extends FrameAnalysis {
  photo: Photo;
}

/** A frame with neither `analysis` nor `errorCode` has not been analyzed yet. */
export interface FilmFrame {
  timeSeconds: number;
  analysis?: AnalyzedFrame;
  errorCode?: ApiErrorCode | 'unreadable';
}

export interface ChecklistRow {
  candidate: Candidate;
  /** The part of the frame in which the species scored best. */
  photo: Photo;
  isInGarden: boolean;
}

/** One row for each species, in the order of first appearance. */
export function buildChecklist(frames: FilmFrame[], gardenPlants: Plant[]): ChecklistRow[] {
  const livingPlants = gardenPlants.filter((plant) => isLiving(plant.status));
  const gardenSpecies = new Set(livingPlants.map((plant) => plant.speciesName));
  const rowsBySpecies = new Map<string, ChecklistRow>();

  for (const { detections } of frames.flatMap((frame) => frame.analysis ?? [])) {
    for (const { photo, ...candidate } of detections) {
      const { species, confidence } = candidate;
      const bestConfidence = rowsBySpecies.get(species)?.candidate.confidence ?? 0;
      if (confidence <= bestConfidence) continue;
      rowsBySpecies.set(species, { candidate, photo, isInGarden: gardenSpecies.has(species) });
    }
  }
  return [...rowsBySpecies.values()];
}
