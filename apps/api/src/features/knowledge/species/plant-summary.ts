import type { Language, PlantStatus, PlantSummary } from '@plotling/contract';
import { findCareSheet, getCommonName } from './species-catalog';

/** The columns of `plants` that make a `PlantSummaryRow`. */
export const PLANT_SUMMARY_COLUMNS = `plants.id, plants."speciesName", plants."customName",
  plants.zone, plants.status, plants."isWorsening", plants."wateringEveryDays"`;

export interface PlantSummaryRow {
  id: string;
  speciesName: string;
  customName: string | null;
  zone: string | null;
  status: PlantStatus;
  isWorsening: boolean;
  wateringEveryDays: number;
}

export function toPlantSummary(plant: PlantSummaryRow, language: Language): PlantSummary {
  const sheet = findCareSheet(plant.speciesName);
  return {
    id: plant.id,
    commonName: plant.customName ?? getCommonName(plant.speciesName, language),
    zone: plant.zone,
    status: plant.status,
    isWorsening: plant.isWorsening,
    wateringEveryDays: plant.wateringEveryDays,
    growthForm: sheet?.growthForm ?? 'herb',
    accentColor: sheet?.accentColor ?? 'green',
  };
}
