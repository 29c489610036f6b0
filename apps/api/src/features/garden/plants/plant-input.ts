import {
  getAutomaticInterval,
  getPlantingDefaults,
  getZoneKey,
  type CreatePlantInput,
  type Language,
  type Season,
  type UpdatePlantInput,
} from '@plotling/contract';
import { ApiError } from '../../../lib/api-error';
import type { PlantEntity } from './plant.entity';
import { resolvePlantName } from '../../knowledge/species/names/resolve-plant-name';
import { findCareSheet, hasOwnCareSheet } from '../../knowledge/species/species-catalog';

/** A name that is unknown or doubtful is kept as typed. A cultivar in the name is its variety. */
export function resolveSpeciesColumns(
  { speciesName, variety }: Pick<CreatePlantInput, 'speciesName' | 'variety'>,
  language: Language,
): { speciesName: string; variety?: string } {
  if (hasOwnCareSheet(speciesName)) return { speciesName };
  const { sheet, variety: typedVariety } = resolvePlantName(speciesName, language);
  if (!sheet) return { speciesName };
  return {
    speciesName: sheet.speciesName,
    ...(!variety && typedVariety && { variety: typedVariety }),
  };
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
    variety: input.variety === '' ? null : input.variety,
    zone: typeof input.zone === 'string' ? matchZone(input.zone, garden.zones) : input.zone,
    exposure: input.exposure,
    isInGround: input.isInGround,
    potSize: input.potSize,
    isEstablished: input.isEstablished,
    wateringEveryDays: input.wateringEveryDays ?? undefined,
    hasCustomInterval:
      input.wateringEveryDays === undefined ? undefined : input.wateringEveryDays !== null,
    reportedWateredOn: input.lastWateredOn,
    plantedOn: input.plantedOn,
  };
}

/** A new plant's place and interval, with defaults for what `input` leaves out. */
export function toPlantingColumns(
  input: CreatePlantInput,
  speciesName: string,
  day: { today: string; season: Season },
) {
  const sheet = findCareSheet(speciesName);
  const { exposure = 'open', plantedOn = null, wateringEveryDays = null } = input;
  const defaults = getPlantingDefaults(sheet, exposure);
  const planting = {
    exposure,
    isInGround: input.isInGround ?? defaults.isInGround,
    potSize: input.potSize ?? defaults.potSize,
    isEstablished: input.isEstablished ?? defaults.isEstablished,
    plantedOn,
    addedOn: day.today,
  };
  return {
    ...planting,
    hasCustomInterval: wateringEveryDays !== null,
    wateringEveryDays: wateringEveryDays ?? getAutomaticInterval(planting, sheet, day),
  };
}

/** Reuses the spelling of an existing zone, so "greenhouse" joins "Greenhouse". */
function matchZone(typedZone: string, existingZones: string[]): string | null {
  if (typedZone === '') return null;
  const zoneKey = getZoneKey(typedZone);
  return existingZones.find((zone) => getZoneKey(zone) === zoneKey) ?? typedZone;
}
