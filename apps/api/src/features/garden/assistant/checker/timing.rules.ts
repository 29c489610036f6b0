import {
  getMonth,
  listCareTimes,
  listNamedMonths,
  listTimeMonths,
  TIMED_TOPICS,
  type TimedTopic,
} from '../answerer/care-times';
import type { GardenSnapshot } from '../garden-snapshot';
import { CARE_TOPICS, type CareTopic } from '../question/concept-groups';
import type { Subject } from '../question/subjects';
import type { Clause, Sentence } from './clauses';

/** Advice mentions these in passing, and at times other than the sheet's without being wrong. */
const INCIDENTAL_TOPICS: CareTopic[] = ['bloom', 'mulch', 'propagate'];
/** A sentence with more unknown words and no job of its own is about something else. */
const MAX_FREE_WORDS_TO_INHERIT = 2;
const MIN_YEAR_ROUND_MONTHS = 7;

export interface TimingContext {
  garden: GardenSnapshot;
  askedTopics: CareTopic[];
  /** The date that "now" stands for. */
  date: string;
}

/** Whether `sentence` gives a month or season for a job that the care sheet rules out. */
export function hasWrongTime(sentence: Sentence, context: TimingContext): boolean {
  return listStatements(sentence, context.askedTopics).some(({ clause, topics, isNegated }) => {
    const timedTopics = TIMED_TOPICS.filter(
      (topic) =>
        topics.includes(topic) &&
        (!INCIDENTAL_TOPICS.includes(topic) || context.askedTopics[0] === topic),
    );
    return sentence.subjects.some((subject) =>
      contradictsSheet(clause, isNegated, timedTopics, subject, context),
    );
  });
}

/** Each clause with the jobs that it is about: its own, a neighboring clause's, or the question's. */
export function listStatements({ clauses, freeIndexes }: Sentence, askedTopics: CareTopic[]) {
  const listTopics = (clause: Clause) => CARE_TOPICS.filter((topic) => clause.concepts.has(topic));
  const isMainWithTopic = (clause: Clause) =>
    !clause.isSubordinate && listTopics(clause).length > 0;
  return clauses.map((clause, index) => {
    const isSelfContained = clause.isSubordinate || listTopics(clause).length > 0;
    const source = isSelfContained
      ? clause
      : (clauses.slice(0, index).findLast(isMainWithTopic) ?? clauses.find(isMainWithTopic));
    const inheritedTopics = freeIndexes.length <= MAX_FREE_WORDS_TO_INHERIT ? askedTopics : [];
    return {
      clause,
      topics: source ? listTopics(source) : inheritedTopics,
      isNegated: clause.concepts.has('not') || (source?.concepts.has('not') ?? false),
    };
  });
}

function contradictsSheet(
  clause: Clause,
  isNegated: boolean,
  topics: TimedTopic[],
  subject: Subject,
  { garden, askedTopics, date }: TimingContext,
): boolean {
  const listMonths = (topic: TimedTopic) => listRightMonths(topic, clause, subject, garden);
  const rightMonths = topics.flatMap(listMonths);
  if (rightMonths.length === 0) return false;
  const askedMonths = topics.filter((topic) => askedTopics.includes(topic)).flatMap(listMonths);
  const isStrict = askedMonths.length > 0 || topics.includes('prune');

  const statedTimes = [
    ...clause.months.map((month) => [month]),
    ...clause.seasons.map((season) => listNamedMonths({ months: [], seasons: [season] }, garden)),
  ];
  if (statedTimes.length === 0 && isStrict && clause.concepts.has('present'))
    statedTimes.push([getMonth(date)]);
  if (statedTimes.length === 0) {
    const isAnyTime =
      clause.tags.some((tags) => tags.includes('periods')) &&
      !clause.concepts.has('week') &&
      !clause.concepts.has('month');
    return (
      isAnyTime &&
      !isNegated &&
      topics.includes('prune') &&
      askedTopics.includes('prune') &&
      rightMonths.length < MIN_YEAR_ROUND_MONTHS
    );
  }
  if (isNegated) {
    const forbiddenMonths = statedTimes.flat();
    const forbidsRightMonth =
      clause.months.length > 0 &&
      topics.includes('prune') &&
      clause.months.every((month) => rightMonths.includes(month));
    return forbidsRightMonth || rightMonths.every((month) => forbiddenMonths.includes(month));
  }

  // Sources differ by a month, but one of the stated times must be in the window itself.
  const isNear = (month: number) =>
    rightMonths.some((right) => [0, 1, 11].includes(Math.abs(right - month)));
  const requiredMonths = askedMonths.length > 0 ? askedMonths : rightMonths;
  return (
    !statedTimes.every((months) => months.some(isNear)) ||
    (isStrict && !statedTimes.flat().some((month) => requiredMonths.includes(month)))
  );
}

function listRightMonths(
  topic: TimedTopic,
  { concepts }: Clause,
  subject: Subject,
  garden: GardenSnapshot,
): number[] {
  const times = listCareTimes(topic, subject, garden);
  // Advice for a plant of unknown kind must hold for the commonest kind.
  if (times[0]?.kind) return listTimeMonths(times.slice(0, 1));
  const isOutdoors = !concepts.has('indoor') && (topic === 'planting' || concepts.has('outdoor'));
  return listTimeMonths(times.filter(({ action }) => !isOutdoors || action !== 'sowIndoors'));
}
