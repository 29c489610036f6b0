import { addDays, getEarlierDate, getLaterDate } from '@plotling/contract';
import {
  findCropEnd,
  findCropPeriod,
  getPlantWindows,
  isSingleSeasonCrop,
} from '../../../../knowledge/climate/life-stage.rules';
import type { PlannerPlant } from '../planner-types';
import { createPlantPlanner, listWindowOccurrences, type OccurrenceRule } from './plant-planner';

const MIN_DAYS_BEFORE_HARVEST = 30;
/** Stock planted early in a harvest window counts that year as its first. */
const PLANTING_SEASON_DAYS = 30;

export const planHarvests = createPlantPlanner('harvest', (plant, input, fromDate) => {
  if (isSingleSeasonCrop(plant)) return listCropHarvests(plant, input, fromDate);
  const windows = getPlantWindows(plant, 'harvest', input.climate);
  if (windows.months.length === 0) return [];
  return listWindowOccurrences(windows, fromDate, getFirstHarvestDate(plant));
});

const listCropHarvests: OccurrenceRule = (plant, { climate }, fromDate) => {
  const period = findCropPeriod(plant, 'harvest', climate);
  if (!period) return [];
  const dueOn = getLaterDate(period.startsOn, plant.addedOn);
  const endsOn = getEarlierDate(
    period.endsOn,
    findCropEnd(plant, climate)?.endsOn ?? period.endsOn,
  );
  if (endsOn < getLaterDate(dueOn, fromDate)) return [];
  return [{ key: period.key, dueOn, windowEndsOn: endsOn }];
};

/** Without a planting date, the plant may be of any age. */
function getFirstHarvestDate({ careSheet, addedOn, plantedOn }: PlannerPlant): string {
  if (!plantedOn) return addedOn;
  const waitingDays = careSheet?.yearsToFirstHarvest
    ? careSheet.yearsToFirstHarvest * 365 - PLANTING_SEASON_DAYS
    : (careSheet?.sowing?.daysToMaturity?.min ?? MIN_DAYS_BEFORE_HARVEST);
  return getLaterDate(addedOn, addDays(plantedOn, waitingDays));
}
