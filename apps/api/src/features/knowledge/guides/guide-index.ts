import type { Language } from '@plotling/contract';
import { guides, lexicons, loadGuideTexts, problems, type GuideId } from '@plotling/data';
import MiniSearch from 'minisearch';
import { memoizeByKey } from '../../../lib/memoize';
import { splitWords } from '../../../lib/search-text';
import { getProblemName } from '../problems/problem-catalog';
import { containsTerm, type Concept } from '../text/terms';
import { isFillerWord, listCompoundSplits, stemWord } from '../text/word-forms';

/** Words of one of these concepts match each other, which covers synonyms and irregular forms. */
const SYNONYM_CONCEPTS: Concept[] = [
  'overwinter',
  'repot',
  'mow',
  'prune',
  'water',
  'harvest',
  'feed',
  'sow',
  'propagate',
  'divide',
  'mulch',
  'bloom',
  'humidity',
  'toxic',
  'cats',
  'dogs',
  'yellow',
  'brown',
  'black',
  'white',
  'mottled',
  'spots',
  'holes',
  'droop',
  'curl',
  'drop',
  'sticky',
  'webs',
  'mold',
  'rot',
  'dying',
  'split',
  'eats',
  'insects',
  'flies',
  'leaf',
  'tips',
  'seedling',
  'indoor',
  'shade',
  'pot',
  'shrub',
  'climber',
  'hedge',
  'vegetables',
  'not',
];
/** For a word that no title or keyword has. */
const BODY_WORD_FACTOR = 0.6;
const NEGATION_WEIGHT = 2;

export interface SearchTerm {
  stem: string;
  concept: Concept | undefined;
}

/** A title, a keyword or a problem's name, or the running text of a guide. */
export interface IndexEntry {
  guideId: GuideId;
  kind: 'title' | 'keyword' | 'lead' | 'body';
  /** Set for a problem's name. */
  problemCode?: string;
  terms: SearchTerm[];
}

export interface GuideIndex {
  /** A search result's `id` is an index into `entries`. */
  entries: IndexEntry[];
  engine: MiniSearch;
  /** No term for a filler word, and two for a compound. */
  listTerms(word: string): SearchTerm[];
  /** The inverse document frequency, or undefined for a term that no guide has. */
  findWeight(term: SearchTerm): number | undefined;
}

/** Built on the first search in `language`. */
export const getGuideIndex = memoizeByKey((language: Language): GuideIndex => {
  const sources = listSources(language);
  const vocabulary = new Set(sources.flatMap(({ words }) => words));
  const knownStems = new Set(
    [...vocabulary]
      .filter((word) => !isFillerWord(word, language))
      .map((word) => stemWord(word, language)),
  );
  const listTerms = (word: string) => parseWord(word, language, knownStems);
  const listCachedTerms = memoizeByKey(listTerms);
  const entries = sources.map(({ words, ...entry }) => ({
    ...entry,
    terms: [...new Set(words)].flatMap(listCachedTerms),
  }));

  const engine = new MiniSearch({ fields: ['stems', 'concepts'], processTerm: (term) => term });
  engine.addAll(
    entries.map(({ terms }, id) => ({
      id,
      stems: terms.map(({ stem }) => stem).join(' '),
      concepts: terms.flatMap(({ concept }) => concept ?? []).join(' '),
    })),
  );
  const weightsByKey = computeWeights(entries);
  return { entries, engine, listTerms, findWeight: (term) => weightsByKey.get(getTermKey(term)) };
});

export function isPhrase({ kind }: IndexEntry): boolean {
  return kind === 'title' || kind === 'keyword';
}

export function getTermKey({ stem, concept }: SearchTerm): string {
  return concept ? `concept:${concept}` : stem;
}

function listSources(language: Language): (Omit<IndexEntry, 'terms'> & { words: string[] })[] {
  const texts = loadGuideTexts(language);
  const toSource = (guideId: GuideId, kind: IndexEntry['kind'], text: string) => ({
    guideId,
    kind,
    words: splitWords(text),
  });
  return [
    ...guides.flatMap(({ id }) => [
      toSource(id, 'title', texts[id].title),
      ...texts[id].keywords.map((keyword) => toSource(id, 'keyword', keyword)),
      toSource(id, 'lead', texts[id].lead),
      toSource(id, 'body', [...texts[id].steps, texts[id].mistake].join(' ')),
    ]),
    ...problems.map(({ code, guideId }) => ({
      ...toSource(guideId, 'keyword', getProblemName(code, language)),
      problemCode: code,
    })),
  ];
}

function parseWord(word: string, language: Language, knownStems: Set<string>): SearchTerm[] {
  const { concepts } = lexicons[language];
  const toTerm = (part: string) => ({
    stem: stemWord(part, language),
    concept: SYNONYM_CONCEPTS.find((concept) => containsTerm([part], concepts[concept])),
  });
  const term = toTerm(word);
  if (!term.concept && isFillerWord(word, language)) return [];
  const parts = listCompoundSplits(word, language).find((split) =>
    split.every((part) => knownStems.has(stemWord(part, language))),
  );
  return parts?.map(toTerm) ?? [term];
}

function computeWeights(entries: IndexEntry[]): Map<string, number> {
  const guideIdsByKey = new Map<string, Set<GuideId>>();
  for (const { guideId, terms } of entries) {
    for (const key of terms.map(getTermKey))
      guideIdsByKey.set(key, (guideIdsByKey.get(key) ?? new Set<GuideId>()).add(guideId));
  }
  const phraseKeys = new Set(
    entries.filter(isPhrase).flatMap(({ terms }) => terms.map(getTermKey)),
  );
  const weights = new Map(
    [...guideIdsByKey].map(([key, { size }]) => [
      key,
      Math.log(1 + guides.length / size) * (phraseKeys.has(key) ? 1 : BODY_WORD_FACTOR),
    ]),
  );
  // Nearly every guide has a negation, yet it separates "flowers" from "no flowers".
  return weights.set('concept:not', NEGATION_WEIGHT);
}
