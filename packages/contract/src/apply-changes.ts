import type { ListChanges, SyncedList } from './list-changes';
import type { Plant } from './plant';
import type { Task } from './task';

/** The result has the order of `GET /tasks`. */
export function applyTaskChanges(tasks: Task[], changes: ListChanges<Task>): SyncedList<Task> {
  const items = mergeItems(tasks, changes, (task) => task.plantId).sort(
    (first, second) => compareText(first.dueOn, second.dueOn) || compareText(first.id, second.id),
  );
  return { items, syncToken: changes.syncToken };
}

/** The result has the order of `GET /plants`. */
export function applyPlantChanges(plants: Plant[], changes: ListChanges<Plant>): SyncedList<Plant> {
  const items = mergeItems(plants, changes, (plant) => plant.id).sort(
    (first, second) =>
      compareText(second.createdAt, first.createdAt) || compareText(second.id, first.id),
  );
  return { items, syncToken: changes.syncToken };
}

function mergeItems<Item>(
  previousItems: Item[],
  { items, changedPlantIds }: ListChanges<Item>,
  getPlantId: (item: Item) => string | null,
): Item[] {
  if (changedPlantIds === null) return [...items];

  const replacedPlantIds = new Set([null, ...changedPlantIds]);
  return [...previousItems.filter((item) => !replacedPlantIds.has(getPlantId(item))), ...items];
}

/** By code unit, which is how PostgreSQL orders ISO dates and UUIDs. */
function compareText(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
