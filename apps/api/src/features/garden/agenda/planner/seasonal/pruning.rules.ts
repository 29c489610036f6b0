import { addDays, getLaterDate, isEstablishedInGround } from '@plotling/contract';
import {
  findCropEnd,
  getPlantWindows,
  isStored,
} from '../../../../knowledge/climate/life-stage.rules';
import { listQuestionKinds } from '../../../../knowledge/species/species-catalog';
import type { PlannerPlant } from '../planner-types';
import { createPlantPlanner, listWindowOccurrences, type OccurrenceRule } from './plant-planner';

/** A new plant takes root before it is first pruned. */
const MIN_DAYS_BEFORE_PRUNING = 21;

const listCuts: OccurrenceRule = (plant, { climate, today }, fromDate) => {
  const windows = getPlantWindows(plant, 'prune', climate);
  if (windows.months.length === 0 || isStored(plant) || needsNoYearlyCut(plant, today)) return [];

  const { addedOn, plantedOn } = plant;
  const rootedOn = addDays(plantedOn ?? addedOn, MIN_DAYS_BEFORE_PRUNING);
  const cropEnd = findCropEnd(plant, climate);
  return listWindowOccurrences(windows, fromDate, getLaterDate(addedOn, rootedOn)).filter(
    ({ dueOn }) => !cropEnd || getLaterDate(dueOn, fromDate) <= cropEnd.endsOn,
  );
};

export const planPruning = createPlantPlanner('prune', listCuts);

/** Asks which kind a plant is, whenever one of its possible kinds would be cut. */
export const planKindQuestions = createPlantPlanner('kindQuestion', (plant, input, fromDate) => {
  const { careSheet, careSettings } = plant;
  if (!careSheet?.kindQuestion || careSettings?.months?.prune) return [];
  return listQuestionKinds(careSheet.speciesName)
    .flatMap((kindSheet) => listCuts({ ...plant, careSheet: kindSheet }, input, fromDate))
    .sort((first, second) => first.dueOn.localeCompare(second.dueOn))
    .slice(0, 1);
});

/** For a grown tree or slow shrub, the sheet's months only say when a cut does no harm. */
export function needsNoYearlyCut(plant: PlannerPlant, today: string): boolean {
  const { careSheet: sheet, careSettings } = plant;
  if (!sheet || careSettings?.months?.prune || sheet.harvestWindows.length > 0) return false;
  const isLeftAlone =
    sheet.pruningGroup === 'minimal' || (sheet.pruningGroup === 'tree' && !sheet.hedgeTrimWindows);
  return isLeftAlone && isEstablishedInGround(plant, sheet, today);
}
