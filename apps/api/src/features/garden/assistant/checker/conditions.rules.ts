import type { Language } from '@plotling/contract';
import { lexicons } from '@plotling/data';
import { getSeason } from '../../../knowledge/climate/climate.rules';
import { findNearestWinter } from '../../../knowledge/climate/frost-dates.rules';
import { containsTerm, hasAnyConcept } from '../../../knowledge/text/terms';
import { isAffirmed, type Clause, type Sentence } from './clauses';
import { listStatements, type TimingContext } from './timing.rules';

/** Pot, weather and soil change a right interval by up to this factor. */
const INTERVAL_TOLERANCE = 2.1;
/** In heat or in a pot, daily watering is right for a plant with at most this interval. */
const MAX_THIRSTY_INTERVAL_DAYS = 5;
const TEMPERATURE_TOLERANCE_C = 6;
const MAX_NUMBER_DISTANCE = 4;
const DAYS_BY_UNIT = { days: 1, week: 7, month: 30 } as const;
const NEGATIVE_NUMBER = /(?:^|\s)(?:[-−–]|minus )(\d+)(?!\d|\s?°?F)/g;

export function hasWrongWateringInterval(
  sentence: Sentence,
  { garden, askedTopics, date }: TimingContext,
): boolean {
  return listStatements(sentence, askedTopics).some(({ clause, topics, isNegated }) => {
    const statedDays = findIntervalDays(clause, garden.language);
    const isAboutWatering =
      (topics.includes('water') || askedTopics[0] === 'water') &&
      !hasAnyConcept(clause, ['feed', 'humidity', 'mow']);
    if (!statedDays || isNegated || !isAboutWatering || topics.length === 0) return false;
    const seasons =
      [clause.seasons, sentence.seasons, [getSeason(date, garden.climate)]].find(
        ({ length }) => length > 0,
      ) ?? [];

    return sentence.subjects.some(({ careSheet, plants }) => {
      if (!careSheet) return false;
      const intervals = [
        ...seasons.map((season) => careSheet.wateringDays[season]),
        ...(sentence.seasons.length === 0 ? plants.map((plant) => plant.wateringEveryDays) : []),
      ];
      const mayBeDaily =
        Math.min(...intervals) <= MAX_THIRSTY_INTERVAL_DAYS &&
        hasAnyConcept(sentence, ['weather', 'pot']);
      return (
        statedDays > Math.max(...intervals) * INTERVAL_TOLERANCE ||
        (!mayBeDaily && statedDays < Math.min(...intervals) / INTERVAL_TOLERANCE)
      );
    });
  });
}

/** Calls a plant hardy that this garden's winter would kill, or gives too low a temperature. */
export function hasWrongHardiness(
  sentence: Sentence,
  { garden, askedTopics }: TimingContext,
): boolean {
  const winterMinC = findNearestWinter(garden.climate, garden.today)?.minC ?? Infinity;
  const statedMinC = Math.min(
    ...[...sentence.text.matchAll(NEGATIVE_NUMBER)].map(([, digits]) => -Number(digits)),
  );
  const isAboutCold =
    hasAnyConcept(sentence, ['hardiness', 'overwinter']) ||
    sentence.seasons.includes('winter') ||
    askedTopics.some((topic) => topic === 'hardiness' || topic === 'overwinter');
  const isUnconditional =
    !sentence.concepts.has('indoor') &&
    !sentence.seasons.includes('summer') &&
    !sentence.clauses.some((clause) => clause.isSubordinate && clause.concepts.has('hardiness'));
  const claimsHardy =
    isAboutCold && isUnconditional && statedMinC === Infinity && isAffirmed(sentence, 'hardy');

  return sentence.subjects.some(({ careSheet }) => {
    if (!careSheet) return false;
    const isTender =
      careSheet.minTempC > Math.min(winterMinC + TEMPERATURE_TOLERANCE_C, Math.max(winterMinC, -1));
    return statedMinC < careSheet.minTempC - TEMPERATURE_TOLERANCE_C || (claimsHardy && isTender);
  });
}

export function hasWrongLight(sentence: Sentence): boolean {
  // "Direct sun scorches the leaves" warns of it.
  if (hasAnyConcept(sentence, ['brown', 'yellow', 'droop', 'harmful', 'dying'])) return false;
  return sentence.subjects.some(({ careSheet }) => {
    if (careSheet?.light === 'fullSun') return isAffirmed(sentence, 'deepShade');
    return (
      (careSheet?.light === 'shade' || careSheet?.light === 'brightIndirect') &&
      isAffirmed(sentence, 'fullSun')
    );
  });
}

/** A number just before the unit multiplies it ("every 2 weeks"); an earlier one divides it ("3 times a week"). */
function findIntervalDays(
  { words, tags, concepts }: Clause,
  language: Language,
): number | undefined {
  const numbers = words.map((word) => parseNumber(word, language));
  for (const unit of ['days', 'week', 'month'] as const) {
    const index = tags.findIndex((wordTags) => wordTags.includes(unit));
    if (index < 0 || !hasAnyConcept({ concepts }, ['every', 'twice'])) continue;
    const multiplier = numbers[index - 1];
    if (multiplier) return DAYS_BY_UNIT[unit] * multiplier;
    const divisor = concepts.has('twice')
      ? 2
      : numbers.slice(Math.max(0, index - MAX_NUMBER_DISTANCE), index).findLast(Boolean);
    if (unit !== 'days') return DAYS_BY_UNIT[unit] / (divisor ?? 1);
  }
  return concepts.has('daily') ? 1 : undefined;
}

/** `numberWords` starts at two. */
function parseNumber(word: string, language: Language): number | undefined {
  if (/^\d+$/.test(word)) return Number(word);
  const index = lexicons[language].numberWords.findIndex((terms) => containsTerm([word], terms));
  return index < 0 ? undefined : index + 2;
}
