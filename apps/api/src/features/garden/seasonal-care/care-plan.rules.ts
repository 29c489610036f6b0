import {
  groupMonths,
  listWindowMonths,
  MONTH_KINDS,
  OPTIONAL_KINDS,
  type CarePlan,
  type MonthKind,
  type OptionalKind,
  type PlantCareSettings,
  type UpdateCarePlanInput,
} from '@plotling/contract';
import { getPlantWindows } from '../../knowledge/climate/life-stage.rules';
import { findWinterCare } from '../../knowledge/climate/winter-care.rules';
import type { GardenDay } from '../agenda/garden-day';
import type { PlannerPlant } from '../agenda/planner/planner-types';
import { needsNoYearlyCut } from '../agenda/planner/seasonal/pruning.rules';
import { isUpkeepKind, isUpkeepNeeded } from '../agenda/planner/seasonal/upkeep.rules';

type PlanDay = Pick<GardenDay, 'today' | 'climate' | 'disabledKinds'>;

/** Any plant can be given months for these, whatever its sheet says. */
const UNIVERSAL_KINDS: OptionalKind[] = ['feed', 'prune'];

export function isMonthKind(kind: OptionalKind): kind is MonthKind {
  return MONTH_KINDS.some((monthKind) => monthKind === kind);
}

/** The kinds of task that the plant gets in this garden, with the gardener's choices. */
export function describeCarePlan(plant: PlannerPlant, day: PlanDay): CarePlan {
  const settings = plant.careSettings ?? {};
  const entries = OPTIONAL_KINDS.map((kind) => {
    const skippedUntil = settings.skippedUntil?.[kind];
    return {
      kind,
      isEnabled: !settings.disabledKinds?.includes(kind),
      isEnabledInGarden: !day.disabledKinds.includes(kind),
      months: isMonthKind(kind) ? listTaskMonths(kind, plant, day) : null,
      hasOwnMonths: isMonthKind(kind) && settings.months?.[kind] !== undefined,
      skippedUntil: skippedUntil && skippedUntil >= day.today ? skippedUntil : null,
    };
  });
  return {
    entries: entries.filter(
      ({ kind, months, isEnabled }) => !isEnabled || months?.length || isOffered(kind, plant, day),
    ),
  };
}

export function applyCarePlanChange(
  settings: PlantCareSettings,
  { kind, isEnabled, months, skippedUntil }: UpdateCarePlanInput,
): PlantCareSettings {
  const changed = { ...settings };
  if (isEnabled !== undefined) {
    changed.disabledKinds = setKindEnabled(settings.disabledKinds ?? [], kind, isEnabled);
  }
  if (months !== undefined) {
    changed.months = { ...settings.months, [kind]: months ? groupMonths(months) : undefined };
  }
  if (skippedUntil === null) changed.skippedUntil = { ...settings.skippedUntil, [kind]: undefined };
  return changed;
}

export function setKindEnabled(
  disabledKinds: OptionalKind[],
  kind: OptionalKind,
  isEnabled: boolean,
): OptionalKind[] {
  const otherKinds = disabledKinds.filter((disabledKind) => disabledKind !== kind);
  return isEnabled ? otherKinds : [...otherKinds, kind];
}

function listTaskMonths(kind: MonthKind, plant: PlannerPlant, { today, climate }: PlanDay) {
  if (isUpkeepKind(kind) && !isUpkeepNeeded(kind, plant, today)) return [];
  if (kind === 'prune' && needsNoYearlyCut(plant, today)) return [];
  return listWindowMonths(getPlantWindows(plant, kind, climate).months);
}

function isOffered(kind: OptionalKind, plant: PlannerPlant, { today, climate }: PlanDay): boolean {
  const { careSheet: sheet } = plant;
  const isOutdoors = plant.exposure !== 'indoor';
  switch (kind) {
    case 'wrap':
    case 'lift':
    case 'bringIn':
      return findWinterCare(plant, climate, today)?.action === kind;
    case 'blossom':
      return isOutdoors && sheet?.springFrost !== undefined;
    case 'clear':
      return isOutdoors && sheet?.overwintering === 'clear';
    case 'remove':
      return sheet?.isWeed === true;
    case 'harvest':
    case 'repot':
      return !sheet;
    default:
      return UNIVERSAL_KINDS.includes(kind);
  }
}
