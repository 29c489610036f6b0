import { addDays, getAutomaticInterval, type Language } from '@plotling/contract';
import { listCareTimes } from '../../../apps/api/src/features/garden/assistant/answerer/care-times';
import { getSeason } from '../../../apps/api/src/features/knowledge/climate/climate.rules';
import { findCareSheet } from '../../../apps/api/src/features/knowledge/species/species-catalog';
import {
  createGardenPlant,
  createSampleGarden,
  createSampleRecords,
} from '../../../test/support/garden-snapshot';
import { readGardenPlants } from '../garden-year/garden-file';

/** A garden file's plants in Leipzig. Its tasks are each pot's watering and each next prune and harvest. */
export async function readGarden(filePath: string, namesLanguage: Language, today: string) {
  const { climate } = createSampleGarden();
  const addedOn = addDays(today, -26);
  const filePlants = await readGardenPlants(filePath, {
    language: namesLanguage,
    site: climate,
    addedOn,
    hasPlantingDates: false,
  });
  const plants = filePlants.map((plant) => {
    const { id, zone, exposure, isInGround, isEstablished, potSize, careSheet, typedName } = plant;
    const wateringEveryDays = getAutomaticInterval(plant, careSheet, {
      today,
      season: getSeason(today, climate),
    });
    return createGardenPlant(careSheet?.speciesName ?? typedName, {
      id,
      zone,
      exposure,
      isInGround,
      isEstablished,
      potSize,
      addedOn,
      wateringEveryDays,
    });
  });
  const garden = createSampleGarden({ plants, today });
  const records = createSampleRecords(garden);
  for (const plant of plants) {
    const subject = {
      speciesName: plant.speciesName,
      careSheet: findCareSheet(plant.speciesName),
      plants: [plant],
    };
    for (const type of ['prune', 'harvest'] as const) {
      const dueOn = listCareTimes(type, subject, garden).find(({ kind }) => !kind)?.periods[0]
        ?.startsOn;
      if (dueOn) records.openTasks.push({ plantId: plant.id, type, title: null, dueOn });
    }
  }
  return { garden, records };
}
