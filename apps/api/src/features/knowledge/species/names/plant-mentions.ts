import type { CareSheet } from '@plotling/contract';
import { splitWords } from '../../../../lib/search-text';
import { findCareSheet } from '../species-catalog';
import { isSaferThan } from '../toxicity.rules';
import { listNamesakes } from './catalog-names';
import {
  matchSentence,
  type IdentifiedPlant,
  type PlantMatch,
  type PlantReference,
} from './mention-matches';
import {
  countWords,
  groupLongestMatches,
  isOverlapping,
  type MatchGroup,
  type WordSpan,
} from './name-index';

export interface PlantMention extends WordSpan {
  /**
   * - `exact`: a whole name, inflected or not.
   * - `likely`: the noun of one owned plant's name, its misspelling, or a name in another language.
   * - `unsure`: a plant's name that fits several plants.
   * - `weak`: resembles a name or a part of one, but may be an ordinary word.
   */
  certainty: 'exact' | 'likely' | 'unsure' | 'weak';
  /** What the words mean if `certainty` is `exact` or `likely`. */
  references: PlantReference[];
  /** Every plant that the words may mean, the gardener's own first. */
  candidates: PlantReference[];
  /** A reference is safe where another candidate is toxic, so ask before stating its toxicity. */
  hasToxicAlternative: boolean;
}

/**
 * Finds the plants that a sentence names, in text order. Indexes refer to `splitWords(text)`.
 * `languages` are those that the text may be in. Pass the same `ownPlants` array to reuse its index.
 */
export function findPlantMentions(
  text: string,
  languages: string[],
  ownPlants: IdentifiedPlant[],
): PlantMention[] {
  const matches = matchSentence(splitWords(text), languages, ownPlants);
  const firmGroups = groupLongestMatches(matches.filter(({ fit }) => fit !== 'weak'));
  const weakGroups = groupLongestMatches(
    matches.filter((match) => !firmGroups.some(([first]) => isOverlapping(first, match))),
  );
  return [...firmGroups, ...weakGroups]
    .map((group) => toMention(group, matches))
    .sort((first, second) => first.startIndex - second.startIndex);
}

/** Whether one of `references` is safe for a group that one of `alternatives` poisons. */
export function hasToxicAlternative(
  references: PlantReference[],
  alternatives: PlantReference[],
): boolean {
  const getToxicity = ({ speciesName }: PlantReference) => findCareSheet(speciesName)?.toxicity;
  return references.some((reference) =>
    alternatives.some((other) => isSaferThan(getToxicity(reference), getToxicity(other))),
  );
}

function toMention(group: MatchGroup<PlantMatch>, matches: PlantMatch[]): PlantMention {
  const [span] = group;
  const { certainty, chosen } = chooseMatches(group);
  const rivals = matches.filter(
    (match) =>
      isOverlapping(match, span) &&
      (match.isOwned
        ? countWords(match) >= countWords(span)
        : countWords(match) > countWords(span)),
  );
  // The whole name of an owned plant rules out the plants that the gardener does not have.
  const isOwnedName = certainty === 'exact' && chosen.some((match) => match.isOwned);
  const otherMatches = isOwnedName ? [] : group;
  const namesakes = otherMatches.flatMap(({ sheetName, fit }): CareSheet[] =>
    sheetName && fit === 'whole' && certainty !== 'unsure' ? listNamesakes(sheetName) : [],
  );

  const references = listReferences(chosen);
  const candidates = removeDuplicates([
    ...listReferences([...chosen, ...rivals, ...otherMatches].filter((match) => match.isOwned)),
    ...listReferences([...chosen, ...rivals, ...otherMatches]),
    ...namesakes.map(({ speciesName }) => ({ speciesName })),
  ]);
  return {
    startIndex: span.startIndex,
    endIndex: span.endIndex,
    certainty,
    references,
    candidates,
    hasToxicAlternative: hasToxicAlternative(references, candidates),
  };
}

function chooseMatches(group: PlantMatch[]): {
  certainty: PlantMention['certainty'];
  chosen: PlantMatch[];
} {
  if (group.every(({ fit }) => fit === 'weak')) return { certainty: 'weak', chosen: group };
  const wholeNames = group.filter(({ fit }) => fit === 'whole');
  const owned = group.filter((match) => match.isOwned);
  const ownedNames = wholeNames.filter((match) => match.isOwned);
  const isMainName = ({ name, sheetName }: PlantMatch) =>
    name.isPreferred || !sheetName || listNamesakes(sheetName).length === 0;

  if (owned.length === 0) {
    const cheapest = wholeNames.filter(({ cost }) => cost === wholeNames[0]?.cost);
    return cheapest.length > 0
      ? { certainty: 'exact', chosen: cheapest }
      : { certainty: 'likely', chosen: group };
  }
  if (ownedNames.some(isMainName)) return { certainty: 'exact', chosen: ownedNames };

  // "Fern" means the one fern in the garden, but "lily" need not mean its peace lily.
  const speciesNames = new Set(owned.map(({ reference }) => reference.speciesName));
  const generalNames = [...speciesNames].map((speciesName) => findCareSheet(speciesName)?.kindOf);
  const otherNames = wholeNames.filter(isMainName).map(({ reference }) => reference.speciesName);
  if (otherNames.some((speciesName) => generalNames.includes(speciesName))) {
    const isKind = ({ reference }: PlantMatch) =>
      otherNames.includes(findCareSheet(reference.speciesName)?.kindOf ?? '');
    return { certainty: 'exact', chosen: owned.filter(isKind) };
  }
  if (speciesNames.size > 1 || otherNames.length > 0) return { certainty: 'unsure', chosen: owned };
  return { certainty: ownedNames.length > 0 ? 'exact' : 'likely', chosen: owned };
}

function listReferences(matches: PlantMatch[]): PlantReference[] {
  return removeDuplicates(matches.map(({ reference }) => reference));
}

function removeDuplicates(references: PlantReference[]): PlantReference[] {
  return [...new Map(references.map((item) => [item.plantId ?? item.speciesName, item])).values()];
}
