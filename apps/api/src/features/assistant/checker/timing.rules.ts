import type { Species } from '@plotling/contract';
import { getSeason } from '../../gardens/climate.rules';
import { WINDOW_TOPICS, type GardenSnapshot } from '../facts/fact';
import { listWindowMonths } from '../facts/plant-facts';
import type { Terms, Topic } from '../text/terms';

/** The topics on which a care sheet states a month or a number. */
const MEASURED_TOPICS = [...WINDOW_TOPICS, 'water', 'hardiness'] as const satisfies Topic[];

export interface Statement {
  terms: Terms;
  /** Used when the statement names no activity of its own. */
  questionTopics: Topic[];
  /** The date that "now" stands for. */
  date: string;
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
  const hasCalendarTerm = terms.months.length > 0 || terms.seasons.length > 0;
  const hasQuantity = terms.numbers.length > 0 || terms.hasDays || terms.hasPeriod;
  const hasOwnActivity = [...MEASURED_TOPICS, 'uncovered' as const].some((topic) =>
    terms.topics.includes(topic),
  );
  const topics = hasOwnActivity ? terms.topics : questionTopics;
  const isWindowNow = terms.hasPresent && WINDOW_TOPICS.some((topic) => topics.includes(topic));
  if (!hasCalendarTerm && !hasQuantity && !isWindowNow) return true;

  const [topic, ...otherTopics] = MEASURED_TOPICS.filter((measured) => topics.includes(measured));
  if (!topic) return topics.includes('uncovered');
  if (otherTopics.length > 0 || terms.hasQualifier) return false;
  if (topic === 'hardiness') return !hasQuantity;
  if (topic === 'water') {
    const isCurrentSeason =
      terms.months.length === 0 && terms.seasons.every((season) => season === species.season);
    const isSheetInterval = terms.numbers.join() === String(species.wateringDays[species.season]);
    return isCurrentSeason && isSheetInterval && terms.hasDays && !terms.hasPeriod;
  }

  const windowMonths = listWindowMonths(species[`${topic}Windows`]);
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
