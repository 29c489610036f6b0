import { getTaskKind } from '@plotling/contract';
import { createMultimap } from '../../../apps/api/src/lib/multimap';
import type { SimulatedPlant } from './garden-file';
import type { ClosedTask, GardenYear } from './simulation';

/** One line for each plant, with its waterings by month, then the other tasks by date. */
export function formatGardenYear({ plants, closedTasks }: GardenYear): string {
  const doneTasks = closedTasks.filter((task) => task.state === 'done');
  const waterings = doneTasks.filter((task) => task.type === 'water');
  const wateringDayCount = new Set(waterings.map((task) => task.closedOn)).size;
  const otherTasks = createMultimap(
    doneTasks.filter((task) => task.type !== 'water'),
    (task) => [`${task.closedOn} ${getTaskKind(task)}`],
  );

  const listNames = (task: ClosedTask) =>
    plants
      .filter(({ id }) => id === task.plantId || task.frostPlantIds?.includes(id))
      .map((plant) => plant.typedName);
  return [
    `${waterings.length} waterings on ${wateringDayCount} days; January to December, and in all:`,
    ...plants.map((plant) => formatWaterings(plant, waterings)),
    '',
    ...[...otherTasks].map(([title, tasks]) => `${title}: ${tasks.flatMap(listNames).join(', ')}`),
  ].join('\n');
}

function formatWaterings(plant: SimulatedPlant, waterings: ClosedTask[]): string {
  const months = waterings
    .filter((task) => task.plantId === plant.id)
    .map((task) => Number(task.closedOn.slice(5, 7)));
  const cells = Array.from({ length: 12 }, (_, index) =>
    String(months.filter((month) => month === index + 1).length || '.').padStart(3),
  );
  const total = String(months.length).padStart(5);
  return `${cells.join('')}${total}  ${plant.typedName} (${plant.careSheet?.speciesName ?? 'no sheet'})`;
}
