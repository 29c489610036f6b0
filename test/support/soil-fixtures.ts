import type { CreatePlantInput } from '@plotling/contract';
import { addPlant } from './garden-fixtures';
import type { TestGardener } from './test-server';

/** Mild weather from 30 days ago to 15 days ahead, dry except on the given days from today. */
export function createWeatherSeries(
  gardener: TestGardener,
  rainMmByOffset: Record<number, number> = {},
) {
  return Array.from({ length: 46 }, (_, index) => ({
    date: gardener.getDate(index - 30),
    precipMm: rainMmByOffset[index - 30] ?? 0,
    maxC: 24,
    minC: 16,
  }));
}

/** A grown tomato in open ground, whose typed interval ends today. */
export function addBedPlant(gardener: TestGardener, overrides: Partial<CreatePlantInput> = {}) {
  return addPlant(gardener, {
    speciesName: 'Solanum lycopersicum',
    isInGround: true,
    wateringEveryDays: 3,
    plantedOn: gardener.getDate(-60),
    lastWateredOn: gardener.getDate(-3),
    ...overrides,
  });
}
