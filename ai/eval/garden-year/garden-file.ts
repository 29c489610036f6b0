import { readFile } from 'node:fs/promises';
import {
  addDays,
  exposureSchema,
  getPlantingDefaults,
  potSizeSchema,
  type Language,
} from '@plotling/contract';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';
import type { PlannerPlant } from '../../../apps/api/src/features/garden/agenda/planner/planner-types';
import { resolveSpeciesColumns } from '../../../apps/api/src/features/garden/plants/plant-input';
import type { GardenSite } from '../../../apps/api/src/features/knowledge/climate/climate.rules';
import { findNearestWinter } from '../../../apps/api/src/features/knowledge/climate/frost-dates.rules';
import { isSingleSeasonCrop } from '../../../apps/api/src/features/knowledge/climate/life-stage.rules';
import { findCareSheet } from '../../../apps/api/src/features/knowledge/species/species-catalog';

export interface SimulatedPlant extends PlannerPlant {
  typedName: string;
  zone: string;
}

interface GardenFileOptions {
  language: Language;
  site: GardenSite;
  addedOn: string;
  /** Gives each crop without `planted_on` the first date on which its sheet says to plant it. */
  hasPlantingDates: boolean;
}

const gardenRowSchema = z.object({
  typed_name: z.string(),
  zone: z.string().default(''),
  exposure: exposureSchema.default('open'),
  in_ground: z.stringbool().optional(),
  established: z.stringbool().optional(),
  pot_size: potSizeSchema.optional(),
  planted_on: z.iso.date().optional(),
});

/** The plants of a CSV file, as `POST /plants` would store them. */
export async function readGardenPlants(
  filePath: string,
  { language, site, addedOn, hasPlantingDates }: GardenFileOptions,
): Promise<SimulatedPlant[]> {
  const records = parse(await readFile(filePath), {
    columns: true,
    cast: (value) => value || undefined,
  });
  return z
    .array(gardenRowSchema)
    .parse(records)
    .map((row, index) => {
      const { speciesName } = resolveSpeciesColumns({ speciesName: row.typed_name }, language);
      const careSheet = findCareSheet(speciesName);
      const defaults = getPlantingDefaults(careSheet, row.exposure);
      const plant: SimulatedPlant = {
        id: `plant-${index}`,
        typedName: row.typed_name,
        zone: row.zone,
        careSheet,
        exposure: row.exposure,
        isInGround: row.in_ground ?? defaults.isInGround,
        isEstablished: row.established ?? defaults.isEstablished,
        potSize: row.pot_size ?? defaults.potSize,
        hasCustomInterval: false,
        // The planner reads it only if `hasCustomInterval` is true.
        wateringEveryDays: NaN,
        addedOn,
        plantedOn: row.planted_on ?? null,
        lastWateredOn: null,
        lastSkippedOn: null,
        lastSkipForecastMm: null,
      };
      if (hasPlantingDates) plant.plantedOn ??= findSpringPlantingDate(plant, site);
      return plant;
    });
}

function findSpringPlantingDate(plant: PlannerPlant, site: GardenSite): string | null {
  const sowing = plant.careSheet?.sowing;
  const weeks = sowing?.plantOut ?? sowing?.sowOutdoors;
  const frost = findNearestWinter(site, plant.addedOn)?.frost;
  if (!isSingleSeasonCrop(plant) || !weeks || !frost) return null;
  return addDays(sowing?.season === 'warm' ? frost.safeLastOn : frost.lastOn, 7 * weeks.from);
}
