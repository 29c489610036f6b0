import { normalizeSearchText, type Language, type UpdatePlantInput } from '@plotling/contract';
import { ApiError } from '../../../lib/api-error';
import { resolveCareSheet } from '../../knowledge/species/species-search';
import type { PlantEntity } from './plant.entity';

/** The care sheet's name for what the gardener typed, or the text itself. */
export function resolveSpeciesName(typedName: string, language: Language): string {
  return resolveCareSheet(typedName, language)?.speciesName ?? typedName;
}

/** Maps the optional fields that create and update share. An absent field stays undefined. */
export function toPlantColumns(
  input: UpdatePlantInput,
  garden: { today: string; zones: string[] },
): Partial<PlantEntity> {
  if (input.lastWateredOn && input.lastWateredOn > garden.today) {
    const message = `lastWateredOn ${input.lastWateredOn} is after ${garden.today}`;
    throw new ApiError('dateInFuture', message);
  }
  return {
    customName: input.commonName === '' ? null : input.commonName,
    zone: typeof input.zone === 'string' ? matchZone(input.zone, garden.zones) : input.zone,
    exposure: input.exposure,
    isInGround: input.isInGround,
    wateringEveryDays: input.wateringEveryDays,
    reportedWateredOn: input.lastWateredOn,
    plantedOn: input.plantedOn,
  };
}

/** Reuses the spelling of an existing zone, so "greenhouse" joins "Greenhouse". */
function matchZone(typedZone: string, existingZones: string[]): string | null {
  if (typedZone === '') return null;
  const normalizedZone = normalizeSearchText(typedZone);
  return existingZones.find((zone) => normalizeSearchText(zone) === normalizedZone) ?? typedZone;
}
