import { listWindowMonths, type CareSheet, type Exposure } from '@plotling/contract';
import { listHostProblems, type Problem, type ProblemCondition } from '@plotling/data';
import { convertHemisphereMonth, hasSeasons, type GardenClimate } from '../climate/climate.rules';

/** `never` stays above 0, because a plant's exposure may be recorded wrongly. */
const FREQUENCY_WEIGHTS = { never: 0.02, rare: 1, occasional: 3, common: 8, veryCommon: 16 };
/** For the first problem on the plant's care sheet. Later ones get less. */
const TYPICAL_PROBLEM_FACTOR = 3;
const OFF_SEASON_FACTOR = { open: 0.25, covered: 0.4, indoor: 0.7 };
const CONDITION_FACTOR = 2.5;
/** Most plants in pots are healthy, so a pot is weak evidence. */
const CONTAINER_FACTOR = 1.2;
/** For a problem that only follows an event, such as frost or planting, of which there is no record. */
const MISSING_EVENT_FACTOR = 0.35;
const EVENT_CONDITIONS: ProblemCondition[] = [
  'heat',
  'frost',
  'recentPlanting',
  'recentFeeding',
  'recentMove',
];
const INCURABLE_FACTOR = 0.4;
/** A problem lists its most characteristic symptom first. */
const SYMPTOM_RANK_PENALTY = 0.25;

const OPPOSITE_CONDITIONS: Partial<Record<ProblemCondition, ProblemCondition>> = {
  wetWeather: 'dryWeather',
  dryWeather: 'wetWeather',
  heat: 'coolWeather',
  coolWeather: 'heat',
  frost: 'heat',
  frequentWatering: 'missedWatering',
  missedWatering: 'frequentWatering',
};

/** What is known of a plant before anyone looks at it. */
export interface PlantSituation {
  careSheet: CareSheet | undefined;
  exposure: Exposure;
  climate: GardenClimate;
  today: string;
  conditions: ProblemCondition[];
}

export interface LikelyCause {
  problem: Problem;
  /** Relative to the other causes of the same list; not a probability. */
  weight: number;
}

/** How likely `problem` is on this plant, in this place, at this time. Always above 0. */
export function getPriorWeight(problem: Problem, situation: PlantSituation): number {
  const sheetRank = situation.careSheet?.problems.indexOf(problem.code) ?? -1;
  const typicalFactor = sheetRank < 0 ? 1 : 1 + (TYPICAL_PROBLEM_FACTOR - 1) / (1 + sheetRank / 3);
  return (
    FREQUENCY_WEIGHTS[problem.frequency[situation.exposure]] *
    typicalFactor *
    getSeasonFactor(problem, situation) *
    getConditionFactor(problem, situation.conditions) *
    (problem.isCurable ? 1 : INCURABLE_FACTOR)
  );
}

/** The plant's problems that cause any of `symptomCodes`, or all of them if it is empty. Likeliest first. */
export function rankLikelyCauses(symptomCodes: string[], situation: PlantSituation): LikelyCause[] {
  return listHostProblems(situation.careSheet)
    .map((problem) => ({
      problem,
      weight: getPriorWeight(problem, situation) * getSymptomFactor(problem, symptomCodes),
    }))
    .filter(({ weight }) => weight > 0)
    .sort((first, second) => second.weight - first.weight);
}

function getSymptomFactor({ symptoms }: Problem, symptomCodes: string[]): number {
  if (symptomCodes.length === 0) return 1;
  return symptoms.reduce(
    (sum, code, rank) =>
      symptomCodes.includes(code) ? sum + 1 / (1 + rank * SYMPTOM_RANK_PENALTY) : sum,
    0,
  );
}

function getSeasonFactor({ peakWindows }: Problem, { exposure, climate, today }: PlantSituation) {
  if (peakWindows.length === 0 || !hasSeasons(climate)) return 1;
  const northernMonth = convertHemisphereMonth(Number(today.slice(5, 7)), climate);
  return listWindowMonths(peakWindows).includes(northernMonth) ? 1 : OFF_SEASON_FACTOR[exposure];
}

function getConditionFactor({ kind, favoredBy }: Problem, conditions: ProblemCondition[]): number {
  const isMissingEvent = (condition: ProblemCondition) =>
    EVENT_CONDITIONS.includes(condition) && !conditions.includes(condition);
  if (kind !== 'pest' && favoredBy.length > 0 && favoredBy.every(isMissingEvent))
    return MISSING_EVENT_FACTOR;
  return favoredBy.reduce((factor, condition) => {
    if (conditions.includes(condition))
      return factor * (condition === 'container' ? CONTAINER_FACTOR : CONDITION_FACTOR);
    const opposite = OPPOSITE_CONDITIONS[condition];
    return opposite && conditions.includes(opposite) ? factor / CONDITION_FACTOR : factor;
  }, 1);
}
