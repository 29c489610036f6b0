import type { PlantReference } from '../../../knowledge/species/names/mention-matches';
import { getCommonName } from '../../../knowledge/species/species-catalog';
import { hasAnyConcept } from '../../../knowledge/text/terms';
import { createFormatters } from '../formatters';
import { CARE_TOPICS } from '../question/concept-groups';
import { listSpanIndexes } from '../question/parse-text';
import { findSymptoms } from '../question/symptoms.rules';
import { countFreeWords, type Answerer, type QuestionContext, type Reply } from './reply';

const MAX_CHOICES = 6;

/** "My fern" fits two plants in the garden. */
export const askWhichOwnPlant: Answerer = (context) => {
  const { question, garden } = context;
  const { candidates = [] } = question;
  const isOwned = candidates.some(({ speciesName }) =>
    garden.plants.some((plant) => plant.speciesName === speciesName),
  );
  const needsPlant = question.names.length > 0 && isOwned && countFreeWords(question) === 0;
  return needsPlant ? createPlantChoices(candidates, context) : undefined;
};

/** For a question on care or symptoms whose plant is missing, misspelled or ambiguous. */
export const askWhichPlant: Answerer = (context) => {
  const { question, garden } = context;
  const isAboutPlant =
    hasAnyConcept(question, [...CARE_TOPICS, 'care', 'sick']) || findSymptoms(question).length > 0;
  if (question.subjects.length > 0 || countFreeWords(question) > 1) return undefined;
  if (!isAboutPlant && !(question.names.length > 0 && question.freeIndexes.length === 0))
    return undefined;

  const similarPlants = question.mentions
    .filter((mention) =>
      listSpanIndexes(mention).some((index) => question.freeIndexes.includes(index)),
    )
    .flatMap((mention) => mention.candidates);
  const ownPlants =
    question.freeIndexes.length > 0
      ? []
      : garden.plants.map(({ speciesName }) => ({ speciesName }));
  const candidates = [question.candidates ?? [], similarPlants, ownPlants].find(
    ({ length }) => length > 0,
  );
  return candidates && createPlantChoices(candidates, context);
};

/** For a bare plant name or a greeting. */
export const askWhichTopic: Answerer = ({ question, garden }) => {
  if (question.freeIndexes.length > 0 || hasAnyConcept(question, CARE_TOPICS)) return undefined;
  const { translate, formatLabeled } = createFormatters(garden);
  const [subject] = question.subjects;
  if (subject && !subject.careSheet) return undefined;
  const topics = subject ? ['care', 'water', 'prune', 'toxicity'] : ['tasks', 'month', 'weather'];
  const choices = topics.map((topic) => {
    const label = translate(`suggestions.${topic}`);
    const text = subject
      ? formatLabeled(getCommonName(subject.speciesName, garden.language), label)
      : label;
    return { label, question: { text, ...question.references[0] } };
  });
  return { facts: [], noteKeys: ['whichTopic'], choices };
};

/** For an unanswered question: one choice for each named plant, which asks for its care. */
export function listCareChoices({ question, garden }: QuestionContext): Reply['choices'] {
  const { translate, formatLabeled } = createFormatters(garden);
  const subjects = question.subjects.filter(({ careSheet }) => careSheet && !careSheet.isWeed);
  if (question.isInherited || subjects.length === 0) return undefined;
  return subjects.map(({ speciesName }) => {
    const name = getCommonName(speciesName, garden.language);
    const text = formatLabeled(name, translate('suggestions.care'));
    return { label: text, question: { text, speciesName } };
  });
}

/** The question back, with one choice for each species in `candidates`. */
export function createPlantChoices(
  candidates: PlantReference[],
  { question, garden }: QuestionContext,
): Reply {
  const speciesNames = [...new Set(candidates.map(({ speciesName }) => speciesName))];
  const choices = speciesNames.slice(0, MAX_CHOICES).map((speciesName) => {
    const plantId = candidates.find((candidate) => candidate.speciesName === speciesName)?.plantId;
    const customName = garden.plants.find(({ id }) => id === plantId)?.customName;
    return {
      label: customName ?? getCommonName(speciesName, garden.language),
      question: { text: question.text, speciesName, plantId },
    };
  });
  return { facts: [], noteKeys: ['whichPlant'], choices };
}
