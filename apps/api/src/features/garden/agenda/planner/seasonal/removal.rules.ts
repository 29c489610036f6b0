import { addDays, getLaterDate } from '@plotling/contract';
import { findCropEnd } from '../../../../knowledge/climate/life-stage.rules';
import { findFirstFrostDate } from './cold-nights.rules';
import { createPlantPlanner, findSharedDate, getUpkeepStart } from './plant-planner';

/** A question stays until it is answered. Its window only keeps it out of "Tick all". */
const QUESTION_DAYS = 3650;

/** Asks once whether a single-season crop is finished. */
export const planClearing = createPlantPlanner('clear', (plant, input, fromDate) => {
  const cropEnd = findCropEnd(plant, input.climate);
  if (!cropEnd) return [];

  const { endsOn, isEndedByFrost } = cropEnd;
  const finishedOn = isEndedByFrost
    ? findFirstFrostDate(endsOn, input)
    : findSharedDate(addDays(endsOn, 1), 7, plant, input);
  const isPostponed = fromDate > input.today;
  const earliestDate = isPostponed ? fromDate : addDays(getUpkeepStart(plant, input), 7);
  return [
    {
      key: `${endsOn}:${plant.careSettings?.skippedUntil?.clear ?? ''}`,
      dueOn: getLaterDate(finishedOn, earliestDate),
      windowEndsOn: addDays(endsOn, QUESTION_DAYS),
      staysDue: true,
      ignoresCompletion: true,
    },
  ];
});

/** Asks once whether to keep a weed. */
export const planWeedRemoval = createPlantPlanner('remove', (plant, input) => {
  if (!plant.careSheet?.isWeed) return [];
  const dueOn = getUpkeepStart(plant, input);
  return [
    { key: 'once', dueOn, windowEndsOn: addDays(dueOn, QUESTION_DAYS), ignoresCompletion: true },
  ];
});
