import type { TaskIdentity } from '@plotling/contract';
import { isGardenWide } from './planner/plan-agenda';

/** What a write has changed. If it declares nothing, the whole garden is replanned. */
export class ReplanScope {
  hasEditedPlants = false;
  private plantIds: Set<string> | null = null;
  private hasGardenWideTask = false;

  /** For plants that were added, edited or deleted. */
  addPlants(plantIds: string[]): void {
    this.hasEditedPlants = true;
    this.addPlantTasks(plantIds);
  }

  /** For plants of which only tasks or diagnoses changed. */
  addPlantTasks(plantIds: string[]): void {
    this.plantIds = new Set([...(this.plantIds ?? []), ...plantIds]);
  }

  addTasks(tasks: (TaskIdentity & { plantId: string | null })[]): void {
    this.hasGardenWideTask ||= tasks.some(isGardenWide);
    this.addPlantTasks(tasks.flatMap((task) => task.plantId ?? []));
  }

  /** Null for the whole garden. */
  listPlantIds(): string[] | null {
    return this.plantIds && !this.hasGardenWideTask ? [...this.plantIds] : null;
  }
}
