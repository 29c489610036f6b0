import { lexicons, type Lexicon } from '@plotling/data';
import { splitWords } from '../../../lib/search-text';
import type { PlantReference } from '../../knowledge/species/names/mention-matches';
import {
  findPlantMentions,
  hasToxicAlternative,
  type PlantMention,
} from '../../knowledge/species/names/plant-mentions';
import { GARDEN_TOPICS, type GardenSnapshot } from './facts/fact';
import { containsTerm, detectLanguages, findTerms } from './text/terms';

export interface QuestionPlants {
  references: PlantReference[];
  /** Set when the gardener has to say which plant is meant. It may be empty. */
  choices?: PlantReference[];
}

interface KnownPlants {
  /** The plant that the question was sent with. */
  selected?: PlantReference;
  /** The plants of the previous answer. */
  previous?: PlantReference[];
}

/** Decides which plants a question is about. A name that matches nothing inherits no plant. */
export function resolveQuestionPlants(
  question: string,
  { language, plants }: Pick<GardenSnapshot, 'language' | 'plants'>,
  { selected, previous = [] }: KnownPlants = {},
): QuestionPlants {
  const words = splitWords(question);
  const languages = detectLanguages(words, language);
  const { topics } = findTerms(question, language);
  const isAboutSafety = topics.includes('toxicity');
  const isOrdinary = (word: string) => isOrdinaryWord(word, languages, listAllTerms);

  const allMentions = findPlantMentions(question, languages, plants);
  const mentions = allMentions.filter(
    ({ certainty, startIndex, endIndex }) =>
      certainty === 'exact' || !words.slice(startIndex, endIndex).every(isOrdinary),
  );
  const names = mentions.filter(({ certainty }) => certainty !== 'weak');
  const isDoubtful = (mention: PlantMention) =>
    mention.certainty === 'unsure' || (isAboutSafety && mention.hasToxicAlternative);

  if (selected) {
    // Asking again would lose the selection, so a further doubtful name gets all of its plants.
    const others = names
      .filter(
        ({ candidates }) => !candidates.some((item) => item.speciesName === selected.speciesName),
      )
      .flatMap((mention) => (isDoubtful(mention) ? mention.candidates : mention.references));
    return { references: [selected, ...others] };
  }
  const doubtfulName = names.find(isDoubtful);
  if (doubtfulName) return { references: [], choices: doubtfulName.candidates };
  if (names.length > 0) return { references: names.flatMap(({ references }) => references) };

  const plantTopics = topics.filter((topic) => !GARDEN_TOPICS.includes(topic));
  if (topics.length > 0 && plantTopics.length === 0) return { references: [] };

  const mayNameToxicPlant =
    isAboutSafety && hasToxicAlternative(previous, listCandidates(allMentions));
  const isFollowUp = words.every((word) =>
    isOrdinaryWord(word, languages, isAboutSafety ? listSafetyTerms : listAllTerms),
  );
  if (isFollowUp && !mayNameToxicPlant) return { references: previous };

  const possiblePlants = listCandidates(
    mentions.length > 0 || !mayNameToxicPlant ? mentions : allMentions,
  );
  const choices = [...possiblePlants, ...previous];
  const needsPlant =
    isAboutSafety || (previous.length > 0 && plantTopics.some((topic) => topic !== 'uncovered'));
  return needsPlant && choices.length > 0 ? { references: [], choices } : { references: [] };
}

function listCandidates(mentions: PlantMention[]): PlantReference[] {
  return mentions.flatMap(({ candidates }) => candidates);
}

/** Whether the lexicon knows `word` as something other than a plant's name. */
function isOrdinaryWord(
  word: string,
  languages: string[],
  listTerms: (lexicon: Lexicon) => string[][],
): boolean {
  return (
    /^\d/.test(word) ||
    languages
      .flatMap((language) => lexicons[language] ?? [])
      .some((lexicon) => listTerms(lexicon).some((terms) => containsTerm([word], terms)))
  );
}

/** Leaves out the other topics, whose wildcards match plants too: `heat*` matches "heather". */
function listSafetyTerms({ commonWords, followUpWords, qualifiers, topics }: Lexicon): string[][] {
  return [commonWords, followUpWords, qualifiers, topics.toxicity];
}

function listAllTerms(lexicon: Lexicon): string[][] {
  const { present, days, periods, topics, seasons, months } = lexicon;
  return [
    ...listSafetyTerms(lexicon),
    present,
    days,
    periods,
    ...Object.values(topics),
    ...Object.values(seasons),
    ...months,
  ];
}
