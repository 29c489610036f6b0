import type { CareSheet, Language } from '@plotling/contract';
import { guides, listPlantGuides, type Guide, type GuideId } from '@plotling/data';
import { createMultimap } from '../../../lib/multimap';
import {
  getGuideIndex,
  getTermKey,
  isPhrase,
  type GuideIndex,
  type IndexEntry,
} from './guide-index';
import { findTermMatches, type TermMatch } from './term-matches';

/** A word that no guide has is probably a subject that no guide covers. */
const UNKNOWN_WORD_WEIGHT = 3.5;
/** The share of a word's weight that a guide earns for it, by where it has the word. */
const CREDITS = { body: 0.3, lead: 0.4, partOfPhrase: 0.45 };
const TITLE_BONUS = 0.1;
/** Leaves out words as common as "plant". */
const MIN_TITLE_WORD_WEIGHT = 1.5;
const PHRASE_BONUS = 0.3;
const REPEAT_BONUS = 0.04;
const MAX_REPEAT_COUNT = 4;
const PLANT_GUIDE_FACTOR = 1.2;
const OTHER_PLANT_GUIDE_FACTOR = 0.6;
/** Without a plant in the query, a general guide is the safer choice. */
const UNNAMED_PLANT_GUIDE_FACTOR = 0.88;
/** A plant's name helps to rank guides, but does not say what is asked. */
const PLANT_WORD_FACTOR = 0.4;
/** Each further unmatched word counts less, since a long question has many incidental words. */
const UNMATCHED_WORD_DECAY = 0.8;

export interface QueryWord {
  /** Normalized. */
  text: string;
  /** Multiplies its weight. */
  emphasis?: number;
  isPlantName?: boolean;
  /** It may be the start of a word that is still being typed. */
  isPartial?: boolean;
}

export interface GuideMatch {
  guide: Guide;
  score: number;
  /** How much of the query, apart from plant names, the guide is about. From 0 to about 1. */
  coverage: number;
  /** Indexes of the query's words that the guide's title or keywords have. */
  keywordIndexes: number[];
  hasTitleWord: boolean;
  /** The weight of the query's words in the heaviest of `phrases`, or 0. */
  phraseWeight: number;
  /** The title, keywords and problem names that the query contains in full. */
  phrases: { wordIndexes: number[]; weight: number; problemCode?: string }[];
}

interface WeightedTerm {
  wordIndex: number;
  weight: number;
  isPlantName: boolean;
}

type QueryMatch = TermMatch & { queryTerm: WeightedTerm };

/** Best match first. `sheets` are those of the plants that the query is about. */
export function rankGuides(
  words: QueryWord[],
  language: Language,
  sheets: CareSheet[] = [],
): GuideMatch[] {
  const index = getGuideIndex(language);
  const { terms, matches } = matchWords(index, words, language);
  const matchesByGuideId = createMultimap(matches, ({ entry }) => [entry.guideId]);
  const plantGuideIds = new Set(sheets.flatMap(listPlantGuides).map(({ id }) => id));

  return guides
    .flatMap((guide) => {
      const guideMatches = matchesByGuideId.get(guide.id);
      if (!guideMatches) return [];
      const { score, coverage, ...details } = scoreGuide(index, terms, guideMatches);
      const factor = getPlantFactor(guide, sheets, plantGuideIds);
      return { guide, score: score * factor, coverage: coverage * factor, ...details };
    })
    .sort((first, second) => second.score - first.score);
}

function matchWords(index: GuideIndex, words: QueryWord[], language: Language) {
  const termsByKey = new Map<string, WeightedTerm>();
  const matches = words.flatMap(
    ({ text, emphasis = 1, isPlantName = false, isPartial = false }, wordIndex) =>
      index.listTerms(text).flatMap((term): QueryMatch[] => {
        if (termsByKey.has(getTermKey(term))) return [];
        const termMatches = findTermMatches(index, term, { language, isPartial });
        const formWeights = termMatches.flatMap(
          ({ entryTerm }) => index.findWeight(entryTerm) ?? [],
        );
        const weight =
          index.findWeight(term) ??
          (formWeights.length > 0 ? Math.min(...formWeights) : UNKNOWN_WORD_WEIGHT);
        const queryTerm = { wordIndex, weight: weight * emphasis, isPlantName };
        termsByKey.set(getTermKey(term), queryTerm);
        return termMatches.map((match) => ({ queryTerm, ...match }));
      }),
  );
  return { terms: [...termsByKey.values()], matches };
}

function scoreGuide(index: GuideIndex, terms: WeightedTerm[], matches: QueryMatch[]) {
  const matchesByEntry = createMultimap(matches, ({ entry }) => [entry]);
  const credits = new Map<WeightedTerm, number>();
  const phrases: GuideMatch['phrases'] = [];
  for (const [entry, entryMatches] of matchesByEntry) {
    const entryCredit = getEntryCredit(index, entry, entryMatches);
    for (const { queryTerm, similarity } of entryMatches)
      credits.set(queryTerm, Math.max(credits.get(queryTerm) ?? 0, entryCredit * similarity));
    if (entryCredit === 1) {
      const queryTerms = [...new Set(entryMatches.map(({ queryTerm }) => queryTerm))];
      const weight = sumBy(queryTerms, (term) => (term.isPlantName ? 0 : term.weight));
      phrases.push({
        wordIndexes: listWordIndexes(entryMatches),
        weight,
        problemCode: entry.problemCode,
      });
    }
  }

  const phraseMatches = matches.filter(({ entry }) => isPhrase(entry));
  const score = sumBy([...credits], ([term, credit]) => {
    const bonus = getBonus(phraseMatches.filter(({ queryTerm }) => queryTerm === term));
    return term.weight * (credit + bonus) * (term.isPlantName ? PLANT_WORD_FACTOR : 1);
  });
  const coverage = computeCoverage(
    terms.filter((term) => !term.isPlantName),
    credits,
  );
  const phraseWeight = Math.max(0, ...phrases.map(({ weight }) => weight));
  return {
    score: score + phraseWeight * PHRASE_BONUS,
    coverage,
    phrases,
    phraseWeight,
    keywordIndexes: listWordIndexes(phraseMatches),
    hasTitleWord: matches.some(
      ({ entry, queryTerm }) =>
        entry.kind === 'title' &&
        !queryTerm.isPlantName &&
        queryTerm.weight >= MIN_TITLE_WORD_WEIGHT,
    ),
  };
}

/** 1 for a phrase that the query contains in full. */
function getEntryCredit(index: GuideIndex, entry: IndexEntry, matches: QueryMatch[]): number {
  if (entry.kind === 'lead' || entry.kind === 'body') return CREDITS[entry.kind];
  const matchedTerms = entry.terms.filter((term) =>
    matches.some(({ entryTerm }) => entryTerm === term),
  );
  if (matchedTerms.length === entry.terms.length) return 1;
  const sumWeights = (entryTerms: IndexEntry['terms']) =>
    sumBy(entryTerms, (term) => index.findWeight(term) ?? 0);
  const share = sumWeights(matchedTerms) / sumWeights(entry.terms);
  return CREDITS.partOfPhrase + (1 - CREDITS.partOfPhrase) * share ** 2;
}

/** A guide is more surely about a word that is in its title or in several of its keywords. */
function getBonus(termMatches: QueryMatch[]): number {
  const isInTitle = termMatches.some(({ entry }) => entry.kind === 'title');
  return (
    (isInTitle ? TITLE_BONUS : 0) + Math.min(termMatches.length, MAX_REPEAT_COUNT) * REPEAT_BONUS
  );
}

function computeCoverage(terms: WeightedTerm[], credits: Map<WeightedTerm, number>): number {
  const earnedWeight = sumBy(terms, (term) => term.weight * (credits.get(term) ?? 0));
  const missedWeights = terms
    .map((term) => term.weight * (1 - (credits.get(term) ?? 0)))
    .sort((first, second) => second - first);
  const missedWeight = missedWeights.reduce(
    (sum, weight, rank) => sum + weight * UNMATCHED_WORD_DECAY ** rank,
    0,
  );
  return earnedWeight === 0 ? 0 : earnedWeight / (earnedWeight + missedWeight);
}

function getPlantFactor(guide: Guide, sheets: CareSheet[], plantGuideIds: Set<GuideId>): number {
  const isForOtherForms =
    guide.category === 'trees' &&
    sheets.length > 0 &&
    sheets.every(
      (sheet) =>
        sheet.usualExposure === 'indoor' || sheet.lifecycle !== 'perennial' || sheet.sowing,
    );
  if (guide.plants.length === 0) return isForOtherForms ? OTHER_PLANT_GUIDE_FACTOR : 1;
  if (sheets.length === 0) return UNNAMED_PLANT_GUIDE_FACTOR;
  if (plantGuideIds.has(guide.id)) return PLANT_GUIDE_FACTOR;
  const isTypicalProblem = sheets.some((sheet) =>
    sheet.problems.some((code) => guide.problems.includes(code)),
  );
  return isTypicalProblem ? UNNAMED_PLANT_GUIDE_FACTOR : OTHER_PLANT_GUIDE_FACTOR;
}

function listWordIndexes(matches: QueryMatch[]): number[] {
  return [...new Set(matches.map(({ queryTerm }) => queryTerm.wordIndex))];
}

function sumBy<Item>(items: Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}
