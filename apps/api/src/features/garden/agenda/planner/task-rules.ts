import type { TaskKind } from '@plotling/contract';
import type { GardenMetric } from '../../score/badge.queries';
import { blossomPlanner, frostPlanner } from './frost.rules';
import type { PlannedTask, PlannerInput } from './planner-types';
import { planHarvests } from './seasonal/harvest.rules';
import {
  planBringingIn,
  planLifting,
  planPlantingOut,
  planPuttingOut,
  planWrapping,
} from './seasonal/overwintering.rules';
import { planKindQuestions, planPruning } from './seasonal/pruning.rules';
import { planClearing, planWeedRemoval } from './seasonal/removal.rules';
import { createUpkeepPlanner } from './seasonal/upkeep.rules';
import { planWaterings } from './watering/plan-waterings';

/** Each `plan` returns all open tasks of its kind for `input.plants`. */
type Planner =
  /** A plant's tasks depend on no other plant, so a write replans only the plants that it touched. */
  | { scope: 'plant'; plan(input: PlannerInput): PlannedTask[] }
  /** Needs every plant. `isAffected` gets the edited plants, and says whether to load the others. */
  | {
      scope: 'garden';
      plan(input: PlannerInput): PlannedTask[];
      isAffected(input: PlannerInput): boolean;
    };

export type HolidayAction = 'water' | 'harvest' | 'protect' | 'bringIn';

interface TaskRule {
  /** Null for a kind that a gardener's action creates. */
  planner: Planner | null;
  /** The badge metric that a completion raises, besides the count of all tasks. */
  badgeMetric: GardenMetric | null;
  /** Null keeps the kind off the holiday page. */
  holidayAction: HolidayAction | null;
}

export const TASK_RULES: Record<TaskKind, TaskRule> = {
  water: {
    planner: { scope: 'plant', plan: planWaterings },
    badgeMetric: null,
    holidayAction: 'water',
  },
  prune: {
    planner: { scope: 'plant', plan: planPruning },
    badgeMetric: 'pruneCount',
    holidayAction: null,
  },
  harvest: {
    planner: { scope: 'plant', plan: planHarvests },
    badgeMetric: 'harvestCount',
    holidayAction: 'harvest',
  },
  feed: createPlantRule(createUpkeepPlanner('feed')),
  repot: createPlantRule(createUpkeepPlanner('repot')),
  mulch: createPlantRule(createUpkeepPlanner('mulch')),
  divide: createPlantRule(createUpkeepPlanner('divide')),
  mow: createPlantRule(createUpkeepPlanner('mow')),
  repairLawn: createPlantRule(createUpkeepPlanner('repairLawn')),
  wrap: createPlantRule(planWrapping),
  lift: createPlantRule(planLifting),
  plantOut: createPlantRule(planPlantingOut),
  bringIn: { ...createPlantRule(planBringingIn), holidayAction: 'bringIn' },
  putOut: createPlantRule(planPuttingOut),
  clear: createPlantRule(planClearing),
  remove: createPlantRule(planWeedRemoval),
  kindQuestion: createPlantRule(planKindQuestions),
  frost: { planner: frostPlanner, badgeMetric: null, holidayAction: 'protect' },
  blossom: { planner: blossomPlanner, badgeMetric: null, holidayAction: 'protect' },
  // `planAgenda` adds it last, since it depends on what the other rules plan.
  inspection: { planner: null, badgeMetric: null, holidayAction: null },
  treat: { planner: null, badgeMetric: null, holidayAction: null },
  recheck: { planner: null, badgeMetric: null, holidayAction: null },
  custom: { planner: null, badgeMetric: null, holidayAction: null },
};

function createPlantRule(plan: Planner['plan']): TaskRule {
  return { planner: { scope: 'plant', plan }, badgeMetric: null, holidayAction: null };
}
