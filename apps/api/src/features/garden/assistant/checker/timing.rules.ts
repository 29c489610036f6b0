import { listWindowMonths, type Language, type Species } from '@plotling/contract';
import { getSeason } from '../../../knowledge/climate/climate.rules';
import { listQuestionKinds, localizeCareSheet } from '../../../knowledge/species/species-catalog';
import { WINDOW_TOPICS, type GardenSnapshot } from '../facts/fact';
import { splitClauses } from '../text/sentences';
import { findTerms, type Terms, type Topic } from '../text/terms';
import { splitWords } from '../../../../lib/search-text';

/** The topics on which a care sheet states a month or a number. */
const MEASURED_TOPICS = [...WINDOW_TOPICS, 'water', 'hardiness'] as const satisfies Topic[];
/** An opening phrase such as "In late autumn," dates the clause that follows it. */
const MAX_OPENING_PHRASE_WORDS = 3;
const PRUNING_ANGLE_DEGREES = 45;

interface Statement {
  terms: Terms;
  /** Used when the statement names no activity of its own. */
  questionTopics: Topic[];
  /** The date that "now" stands for. */
  date: string;
}

export function listMeasuredTopics(topics: Topic[]) {
  return MEASURED_TOPICS.filter((topic) => topics.includes(topic));
}

/**
 * The terms of `sentence` without the trailing clauses that state no time and no measured topic.
 * "Do it in July, then mulch" does not date the mulching, and "Prune in March, before growth
 * starts" does not negate March.
 */
export function findTimingTerms(sentence: string, language: Language): Terms {
  const clauses = splitClauses(sentence);
  const lastIndex = clauses.findLastIndex((clause) => affectsTiming(findTerms(clause, language)));
  const leadingText = clauses.slice(0, lastIndex + 1).join('');
  const isStatement = splitWords(leadingText).length > MAX_OPENING_PHRASE_WORDS;
  return findTerms(isStatement ? leadingText : sentence, language);
}

function affectsTiming(terms: Terms): boolean {
  const values = [
    ...terms.months,
    ...terms.seasons,
    ...terms.numbers,
    ...listMeasuredTopics(terms.topics),
  ];
  return values.length > 0 || terms.hasPresent || terms.hasDays || terms.hasPeriod;
}

/**
 * Whether the months and numbers in one sentence provably agree with a care sheet, or concern an
 * activity that care sheets do not cover. Whatever is ambiguous counts as a disagreement.
 */
export function agreesWithCareSheet(
  { terms, questionTopics, date }: Statement,
  species: Species,
  garden: GardenSnapshot,
): boolean {
  const isAboutProtection = [...terms.topics, ...questionTopics].includes('uncovered');
  const isFrostTender = species.minTempC >= 0;
  if (isFrostTender && terms.topics.includes('hardiness') && !isAboutProtection) return false;

  const hasCalendarTerm = terms.months.length > 0 || terms.seasons.length > 0;
  const mayBeWateringInterval = terms.hasDays && questionTopics.includes('water');
  const hasOwnActivity =
    listMeasuredTopics(terms.topics).length > 0 ||
    (terms.topics.includes('uncovered') && !mayBeWateringInterval);
  const topics = hasOwnActivity ? terms.topics : questionTopics;
  const numbers = terms.numbers.filter(
    (number) => number !== PRUNING_ANGLE_DEGREES || !topics.includes('prune'),
  );
  const hasQuantity = numbers.length > 0 || terms.hasDays || terms.hasPeriod;
  const isWindowNow = terms.hasPresent && WINDOW_TOPICS.some((topic) => topics.includes(topic));
  if (!hasCalendarTerm && !hasQuantity && !isWindowNow) return true;

  const [topic, ...otherTopics] = listMeasuredTopics(topics);
  if (!topic) return topics.includes('uncovered');
  if (otherTopics.length > 0 || terms.hasQualifier) return false;
  if (topic === 'hardiness') return !hasQuantity;
  if (topic === 'water') {
    const isCurrentSeason =
      terms.months.length === 0 && terms.seasons.every((season) => season === species.season);
    const isSheetInterval = terms.numbers.join() === String(species.wateringDays[species.season]);
    return isCurrentSeason && isSheetInterval && terms.hasDays && !terms.hasPeriod;
  }

  const [commonestKind] = topic === 'prune' ? listQuestionKinds(species.speciesName) : [];
  const sheet = commonestKind ? localizeCareSheet(commonestKind, garden) : species;
  const windowMonths = listWindowMonths(sheet[`${topic}Windows`]);
  const windowSeasons = windowMonths.map((month) =>
    getSeason(`2000-${String(month).padStart(2, '0')}-01`, garden.climate),
  );
  const statedMonths = isWindowNow ? [...terms.months, Number(date.slice(5, 7))] : terms.months;
  return (
    !hasQuantity &&
    statedMonths.every((month) => windowMonths.includes(month)) &&
    terms.seasons.every((season) => windowSeasons.includes(season))
  );
}
