import type { Candidate, FrameAnalysis, Photo, Plant } from '@plotling/contract';
import type { ApiErrorCode } from '../../services/api-error';
import { isLiving } from '../../utils/plant-mood';

/** Higher than for a scan, because a row takes the best of hundreds of tiles. */
const MIN_CERTAIN_ROW_CONFIDENCE = 0.7;

interface AnalyzedFrame extends FrameAnalysis {
  photo: Photo;
}

/** A frame with neither `analysis` nor `errorCode` has not been analyzed yet. */
export interface FilmFrame {
  timeSeconds: number;
  analysis?: AnalyzedFrame;
  errorCode?: ApiErrorCode | 'unreadable';
}

export type SpeciesChoice = Pick<Candidate, 'species' | 'careSheet'>;

/** What the gardener can name. */
export interface NamingTarget {
  /** The detected species, or the photo id of a frame without a detection. */
  key: string;
  /** The part of the frame in which the species scored best, or else the whole frame. */
  photo: Photo;
}

/** The gardener's own names, by `NamingTarget.key`. */
export type Corrections = Record<string, SpeciesChoice>;

export interface ChecklistRow extends NamingTarget, SpeciesChoice {
  /** Null once the gardener has named the plant. */
  confidence: number | null;
  isUncertain: boolean;
  isInGarden: boolean;
}

/** One row for each species, in the order of first appearance. Named frames come last. */
export function buildChecklist(
  frames: FilmFrame[],
  gardenPlants: Plant[],
  corrections: Corrections,
): ChecklistRow[] {
  const livingPlants = gardenPlants.filter((plant) => isLiving(plant.status));
  const gardenSpecies = new Set(livingPlants.map((plant) => plant.speciesName));
  const detections = frames.flatMap(({ analysis }) => analysis?.detections ?? []);
  const detectedRows = mergeBySpecies(detections).map((detection) => {
    const row = { ...detection, key: detection.species };
    return findCorrectedRow(row, corrections) ?? row;
  });
  const namedRows = listFramesWithoutDetection(frames).flatMap(
    (frame) => findCorrectedRow(frame, corrections) ?? [],
  );

  return mergeBySpecies([...detectedRows, ...namedRows]).map((row) => ({
    ...row,
    isUncertain: row.confidence !== null && row.confidence < MIN_CERTAIN_ROW_CONFIDENCE,
    isInGarden: gardenSpecies.has(row.species),
  }));
}

export function listFramesWithoutDetection(frames: FilmFrame[]): NamingTarget[] {
  return frames.flatMap(({ analysis }) =>
    analysis?.detections.length === 0 ? { key: analysis.photo.id, photo: analysis.photo } : [],
  );
}

function findCorrectedRow({ key, photo }: NamingTarget, corrections: Corrections) {
  const correction = corrections[key];
  return correction && { ...correction, key, photo, confidence: null };
}

/** Keeps the most confident row of each species. The gardener's own name outranks a detection. */
function mergeBySpecies<Row extends Pick<ChecklistRow, 'species' | 'confidence'>>(rows: Row[]) {
  const getRank = ({ confidence }: Row) => confidence ?? Infinity;
  const rowsBySpecies = new Map<string, Row>();
  for (const row of rows) {
    const bestRow = rowsBySpecies.get(row.species);
    if (!bestRow || getRank(row) > getRank(bestRow)) rowsBySpecies.set(row.species, row);
  }
  return [...rowsBySpecies.values()];
}
