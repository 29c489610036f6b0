import { DEFAULT_LANGUAGE, type CareSheet, type Language } from '@plotling/contract';
import { findFallbackSheet, findGenusSheet, getGenus, listGenusSheets } from '../species-catalog';
import { isSaferThan } from '../toxicity.rules';
import {
  findExactNames,
  getCatalogIndex,
  isNounFirst,
  LATIN,
  listNamesakes,
  type CatalogName,
} from './catalog-names';
import { findCultivars } from './cultivars';
import {
  countWords,
  groupLongestMatches,
  isMisspelled,
  isOverlapping,
  type MatchGroup,
  type NameMatch,
} from './name-index';
import { createResolution, type NameResolution } from './name-resolution';
import { findCompoundParts, findSimilarNames } from './similar-names';
import { joinTypedWords, listWords, type TypedWord } from './typed-name';

/** A shorter name is too often one letter away from a plant that has no sheet. */
const MIN_CORRECTED_NAME_LENGTH = 8;
const MIN_SUGGESTED_WORD_LENGTH = 5;
const LATIN_ENDING = /(a|ae|i|is|um|us|es|ns|or|[eio]x|[ai]le|are|ense)$/;

type SheetMatch = NameMatch<CareSheet>;

/** Resolves a name that has no quoted cultivar and no remark. */
export function resolveWords(typedWords: TypedWord[], language: Language): NameResolution {
  const words = listWords(typedWords);
  // The same word can name another plant, with another toxicity, in any other language.
  const languages = [...new Set([LATIN, language, DEFAULT_LANGUAGE])];
  const exactNames = findExactNames(words);
  const trustedNames = exactNames.filter((name) => languages.includes(name.language));
  if (trustedNames.length > 0) return chooseAmongNames('exact', trustedNames, language);

  const results = languages.map((code) => getCatalogIndex(code).matchNames(words, languages));
  const matches = results.flatMap(({ wholeNames }) => wholeNames);
  const scatteredNames = results.flatMap(({ singleWords, hasAllWords }) =>
    singleWords.map(({ name }) => name).filter(hasAllWords),
  );
  const inflectedNames = scatteredNames.filter((name) => name.words.length === words.length);
  if (inflectedNames.length > 0) return chooseAmongNames('likely', inflectedNames, language);

  const resolution =
    resolveKnownCultivar(words, matches) ??
    resolveMisspelledName(words, matches, exactNames, language) ??
    (exactNames.length > 0 ? createResolution('unsure', listSheets(exactNames)) : undefined) ??
    resolveKind(words, matches, scatteredNames) ??
    resolveGenus(typedWords) ??
    resolveContainedName(typedWords, matches, scatteredNames, language);
  if (resolution) return resolution;

  const sharingNames = results
    .flatMap(({ singleWords }) => singleWords)
    .filter((match) => !isMisspelled(match) && match.startIndex === getNounIndex(words, language))
    .map(({ name }) => name);
  const names = [...sharingNames, ...findCompoundParts(words, languages)];
  return createResolution(
    'unsure',
    listSheets(names.length > 0 ? names : findSimilarNames(words, languages)),
  );
}

/** English names count only where Latin and the user's language have none. */
function chooseAmongNames(
  certainty: 'exact' | 'likely',
  names: CatalogName[],
  language: Language,
): NameResolution {
  const ownNames = [language, LATIN].flatMap((code) =>
    names.filter((name) => name.language === code),
  );
  const bestNames = ownNames.length > 0 ? ownNames : names;
  const namedSheets = listSheets(bestNames);
  const [sheet, ...otherSheets] = namedSheets.filter(
    ({ kindOf }) => !namedSheets.some(({ speciesName }) => speciesName === kindOf),
  );
  const namesakes = bestNames.flatMap(listNamesakes);
  const isAmbiguous =
    otherSheets.length > 0 ||
    namesakes.some((other) => isSaferThan(sheet?.toxicity, other.toxicity));
  return createResolution(isAmbiguous ? 'unsure' : certainty, [
    ...(sheet ? [sheet] : []),
    ...listSheets([...bestNames, ...names]),
    ...namesakes,
  ]);
}

/** A cultivar selects its sheet when it stands alone, or beside the name of that plant or genus. */
function resolveKnownCultivar(words: string[], matches: SheetMatch[]): NameResolution | undefined {
  const cultivars = findCultivars(words).filter(
    (cultivar) =>
      countWords(cultivar) === words.length ||
      (words[0] === getGenus(cultivar.sheet.speciesName).toLowerCase() &&
        cultivar.startIndex === 1) ||
      matches.some(
        (match) =>
          !isOverlapping(match, cultivar) && isSameOrKind(cultivar.sheet, match.name.target),
      ),
  );
  const [best] = cultivars;
  if (!best) return undefined;
  const sheets = cultivars
    .filter((cultivar) => countWords(cultivar) === countWords(best))
    .map(({ sheet }) => sheet);
  return createResolution(new Set(sheets).size > 1 ? 'unsure' : 'likely', sheets, best.cultivar);
}

function resolveMisspelledName(
  words: string[],
  matches: SheetMatch[],
  foreignNames: CatalogName[],
  language: Language,
): NameResolution | undefined {
  const names = matches
    .filter((match) => countWords(match) === words.length)
    .map(({ name }) => name);
  const isGenus = words.length === 1 && listGenusSheets(words.join('')).length > 0;
  if (names.length === 0 || foreignNames.length > 0 || isGenus) return undefined;
  return words.join('').length >= MIN_CORRECTED_NAME_LENGTH
    ? chooseAmongNames('likely', names, language)
    : createResolution('unsure', listSheets(names));
}

/** Finds "autumn raspberry" in "autumn-fruiting raspberries". */
function resolveKind(
  words: string[],
  matches: SheetMatch[],
  scatteredNames: CatalogName[],
): NameResolution | undefined {
  const kindNames = scatteredNames.filter(
    ({ target, words: nameWords }) =>
      nameWords.length >= Math.max(2, words.length - 1) &&
      matches.some(({ name }) => name.target.speciesName === target.kindOf) &&
      !matches.some(({ name }) => name.target === target),
  );
  return kindNames.length > 0 ? createResolution('unsure', listSheets(kindNames)) : undefined;
}

/** A text that starts with a genus stays in that genus, whatever its other words name. */
function resolveGenus(typedWords: TypedWord[]): NameResolution | undefined {
  const [first, second, ...rest] = typedWords;
  const genusSheets = listGenusSheets(first?.word ?? '');
  if (!first || genusSheets.length === 0) return undefined;

  const binomial = second && findExactNames([first.word, second.word]).find(isLatin);
  if (binomial) return createResolution('likely', [binomial.target], joinTypedWords(rest) || null);
  // "Asparagus fern" starts with a genus, but is a name of its own.
  if (second && findExactNames([first.word, second.word]).length > 0) return undefined;

  const genus = first.word.charAt(0).toUpperCase() + first.word.slice(1);
  const hasEpithet = second !== undefined && isEpithet(first, second, rest.length === 0);
  const variety = joinTypedWords(hasEpithet ? rest : typedWords.slice(1)) || null;
  const fallbackSheet = findFallbackSheet(genus);
  if (!hasEpithet && fallbackSheet?.speciesName === genus) {
    return createResolution('likely', [fallbackSheet, ...genusSheets], variety);
  }
  const genusSheet = findGenusSheet(hasEpithet ? `${genus} ${second.word}` : genus);
  if (genusSheet) return createResolution('genus', [genusSheet, ...genusSheets], variety);
  const namedSheets = listSheets(findExactNames([first.word]));
  return createResolution('unsure', [...namedSheets, ...genusSheets], variety);
}

/** Tells "Rosa gallica" from "Rosa Gloria Dei" and from the Spanish "rosa trepador". */
function isEpithet(genus: TypedWord, { word, text }: TypedWord, isLastWord: boolean): boolean {
  // Latin has no accents.
  if (!text.toLowerCase().startsWith(word)) return false;
  const isLowercase = text === text.toLowerCase();
  if (LATIN_ENDING.test(word)) return isLowercase || isLastWord;
  return isLowercase && /^[a-z]{4}/.test(word) && findExactNames([genus.word]).every(isLatin);
}

/** Never certain, because unknown words can make another plant: a potato vine is no potato. */
function resolveContainedName(
  typedWords: TypedWord[],
  matches: SheetMatch[],
  scatteredNames: CatalogName[],
  language: Language,
): NameResolution | undefined {
  const correctMatches = matches.filter((match) => !isMisspelled(match) || countWords(match) > 1);
  const groups = groupLongestMatches(
    correctMatches.length > 0
      ? correctMatches
      : matches.filter(({ name }) => name.words.join('').length >= MIN_SUGGESTED_WORD_LENGTH),
  );
  const rankedGroups = isNameFirst(groups, typedWords, language) ? groups : [...groups].reverse();
  const best = rankedGroups[0]?.[0];
  if (!best) return undefined;

  const kindNames = scatteredNames.filter(
    ({ target }) => target.kindOf === best.name.target.speciesName,
  );
  const names = [...kindNames, ...rankedGroups.flat().map(({ name }) => name)];
  const followingText = joinTypedWords(typedWords.slice(best.endIndex));
  const variety = /^\p{Lu}/u.test(followingText) ? followingText : null;
  return createResolution('unsure', listSheets(names), variety);
}

/** "Daylily Strawberry Candy" starts with its plant; "lemon cucumber" ends with it. */
function isNameFirst(
  groups: MatchGroup<SheetMatch>[],
  typedWords: TypedWord[],
  language: Language,
) {
  if (isNounFirst(language)) return true;
  const [first, last] = [groups[0]?.[0], groups.at(-1)?.[0]];
  if (!last || first?.startIndex !== 0) return false;
  const isCapitalized = (index: number) => /^\p{Lu}/u.test(typedWords[index]?.text ?? '');
  if (last.endIndex < typedWords.length || isCapitalized(last.startIndex)) return true;
  return last.startIndex > first.endIndex && !isCapitalized(first.endIndex);
}

function getNounIndex(words: string[], language: Language): number {
  return isNounFirst(language) ? 0 : words.length - 1;
}

export function isSameOrKind(sheet: CareSheet, general: CareSheet): boolean {
  return sheet === general || sheet.kindOf === general.speciesName;
}

function isLatin(name: CatalogName): boolean {
  return name.language === LATIN;
}

function listSheets(names: CatalogName[]): CareSheet[] {
  return [...new Set(names.map((name) => name.target))];
}
