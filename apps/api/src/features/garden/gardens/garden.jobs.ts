import { IsNull } from 'typeorm';
import type { JobDefinition } from '../../../jobs/job';
import { resolveGardenLocation } from './garden-location';
import { GardenEntity } from './garden.entity';

const BATCH_SIZE = 5000;

/** A garden from 0.2.0 or earlier has no elevation, which its frost dates and zone depend on. */
export const backfillElevationsJob: JobDefinition = {
  name: 'backfill-elevations',
  cron: '*/10 * * * *',
  async run({ database }) {
    const gardens = await database.find(GardenEntity, {
      select: { id: true, lat: true, lng: true, climateZone: true },
      where: { elevationM: IsNull() },
      take: BATCH_SIZE,
    });
    for (const { id, lat, lng, climateZone } of gardens) {
      const location = await resolveGardenLocation({ lat, lng });
      // Those releases gave every highland `tropical`, so any other zone is the gardener's choice.
      const isHighland = climateZone === 'tropical' && location.climateZone === 'highland';
      await database.update(
        GardenEntity,
        { id, climateZone, elevationM: IsNull() },
        { elevationM: location.elevationM, climateZone: isHighland ? 'highland' : climateZone },
      );
    }
  },
};
