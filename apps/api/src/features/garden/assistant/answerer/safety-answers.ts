import { TOXICITY_SEVERITIES, type Toxicity } from '@plotling/contract';
import { GUIDE_ID_BY_FACT } from '@plotling/data';
import { findCareSheet } from '../../../knowledge/species/species-catalog';
import { hasAnyConcept, type Terms } from '../../../knowledge/text/terms';
import { createFormatters } from '../formatters';
import type { GardenSnapshot } from '../garden-snapshot';
import { CARE_TOPICS, HOUSEHOLD_CONCEPTS, PLANT_GROUP_CONCEPTS } from '../question/concept-groups';
import { listOtherAnimalIndexes } from '../question/other-animals';
import type { Question } from '../question/parse-question';
import type { Subject } from '../question/subjects';
import { createPlantChoices } from './clarifications';
import { ignoresEdibility, isEdibilityBeyondCareSheet } from './edibility.rules';
import { findConfidentMatch } from './guide-answers';
import {
  countFreeWords,
  describeSubject,
  getGuideLead,
  type Answerer,
  type QuestionContext,
  type Reply,
} from './reply';

/** A list of toxic plants is cut later than others, since an omitted one reads as safe. */
const MAX_LISTED_TOXIC_PLANTS = 60;
/** Flowers, seeds, soil and vase water are also things that a pet eats. */
const ACTIVITY_TOPICS = CARE_TOPICS.filter(
  (topic) => !['bloom', 'sow', 'planting'].includes(topic),
);

type Group = keyof Toxicity;

export const answerSafetyQuestion: Answerer = (context) => {
  const { question } = context;
  if (!isSafetyQuestion(question)) return undefined;
  const isUrgent = isPoisoning(question);
  const reply = findSafetyReply(context, isUrgent);
  if (!reply) return undefined;
  const guideId = question.concepts.has('edible')
    ? GUIDE_ID_BY_FACT.toxicLookalike
    : GUIDE_ID_BY_FACT.toxicity;
  return {
    ...reply,
    guideIds: isUrgent ? [GUIDE_ID_BY_FACT.poisoning] : (reply.guideIds ?? [guideId]),
    noteKeys: [...(reply.noteKeys ?? []), ...(isUrgent ? [] : ['safety'])],
    isAboutSafety: true,
    isUrgent,
  };
};

/** False for "keep cats off my beds", "something ate my seedlings" and "is it safe to prune now". */
export function isSafetyQuestion(question: Question): boolean {
  const hasHousehold = hasAnyConcept(question, HOUSEHOLD_CONCEPTS);
  const hasActivity = hasAnyConcept(question, [...ACTIVITY_TOPICS, 'when']);
  if (
    hasHousehold &&
    hasAnyConcept(question, ['toxic', 'harmful', 'safe', 'edible', 'ate', 'eats'])
  )
    return true;
  if (question.concepts.has('toxic') || isPoisoning(question)) return true;
  if (question.concepts.has('edible')) return !hasActivity && !question.concepts.has('recommend');
  const animalIndexes = listOtherAnimalIndexes(question);
  const isPlain =
    question.freeIndexes.every((index) => animalIndexes.includes(index)) &&
    !hasActivity &&
    !hasAnyConcept(question, ['product', 'planting', 'insects', 'mold']);
  const hasPlant = question.subjects.length > 0 || question.names.length > 0;
  return isPlain && (hasAnyConcept(question, ['harmful', 'safe']) || (hasHousehold && hasPlant));
}

/** Those that a question asks about, or else all three. */
export function listToxicityGroups({ concepts }: Pick<Terms, 'concepts'>): Group[] {
  const allGroups: Group[] = ['cats', 'dogs', 'people'];
  const groups = allGroups.filter(
    (group) => concepts.has(group) || (group !== 'people' && concepts.has('pets')),
  );
  if (groups.length > 0) return groups;
  return concepts.has('edible') ? ['people'] : allGroups;
}

export function describeToxicity(
  { careSheet }: Subject,
  groups: Group[],
  garden: GardenSnapshot,
): string[] {
  const { translate, formatList } = createFormatters(garden);
  const sentences = groups.flatMap((group) => {
    const severity = careSheet?.toxicitySeverity[group];
    const level = translate(`toxicity.${group}.${careSheet?.toxicity[group] ?? 'unknown'}`);
    return severity ? [level, `${translate(`severities.${severity}`)}.`] : [level];
  });
  if (!careSheet || !groups.some((group) => careSheet.toxicity[group] === 'toxic'))
    return sentences;

  const { ediblePart } = careSheet;
  const toxicParts = careSheet.toxicParts.includes('all') ? ['all'] : careSheet.toxicParts;
  if (toxicParts.length > 0)
    sentences.push(
      translate('toxicParts', {
        value: formatList(toxicParts.map((part) => translate(`parts.${part}`))),
      }),
    );
  if (ediblePart && groups.includes('people'))
    sentences.push(translate('ediblePart', { value: translate(`parts.${ediblePart}`) }));
  return sentences;
}

function isPoisoning(question: Question): boolean {
  const { concepts } = question;
  const isEating =
    concepts.has('eats') && concepts.has('own') && !hasAnyConcept(question, ['safe', 'edible']);
  if (!concepts.has('ate') && !isEating) return false;
  return (
    hasAnyConcept(question, HOUSEHOLD_CONCEPTS) ||
    listOtherAnimalIndexes(question).some((index) => question.tags[index - 1]?.includes('own'))
  );
}

function findSafetyReply(context: QuestionContext, isUrgent: boolean): Reply | undefined {
  const { question, garden } = context;
  const { subjects, concepts, names, candidates = [] } = question;
  const groups = listToxicityGroups(question);
  const isAboutManyPlants =
    !isUrgent &&
    names.length === 0 &&
    countFreeWords(question) <= Number(concepts.has('which')) &&
    (concepts.has('which') ||
      (subjects.length === 0 &&
        hasAnyConcept(question, ['plants', 'indoor', ...PLANT_GROUP_CONCEPTS])));

  // "Mushrooms in my lawn" must not get the grass's all-clear.
  if (question.freeIndexes.length > 0 && isAboutToadstools(question))
    return { facts: [getGuideLead('toadstools', garden)], guideIds: ['toadstools'] };
  if (listOtherAnimalIndexes(question).length > 0 && !concepts.has('product'))
    return describeOtherAnimal(context);

  // A plant's all-clear says nothing about what was put on it.
  const isPlantToxic =
    subjects.length > 0 &&
    subjects.every(({ careSheet }) =>
      groups.every((group) => careSheet?.toxicity[group] === 'toxic'),
    );
  if (hasAnyConcept(question, ['product', 'feed']) && !isPlantToxic)
    return isUrgent
      ? { facts: [] }
      : { facts: [getGuideLead('use-sprays-safely', garden)], guideIds: ['use-sprays-safely'] };
  const isAboutEdibility =
    concepts.has('edible') &&
    !isUrgent &&
    !hasAnyConcept(question, ['toxic', ...HOUSEHOLD_CONCEPTS]);
  if (isAboutEdibility && (isAboutManyPlants || isEdibilityBeyondCareSheet(question)))
    return { facts: [] };
  if (subjects.length > 0 && !(isAboutManyPlants && question.isInherited)) {
    const facts = subjects.flatMap((subject) =>
      describeSubject(subject, describeToxicity(subject, groups, garden), garden),
    );
    return { facts, subjects };
  }
  if (names.length > 0) return createPlantChoices(candidates, context);
  if (isAboutManyPlants) {
    const isAskingForSafePlants = hasAnyConcept(question, ['safe', 'not']);
    if (isAskingForSafePlants && !isAboutOwnPlants(question)) return undefined;
    if (garden.plants.length > 0)
      return { facts: groups.flatMap((group) => listToxicPlants(group, garden)) };
  }

  const guide = isUrgent ? undefined : findConfidentMatch(question)?.guide;
  // This guide names harmless plants, one of which a misspelled name may resemble.
  if (
    guide &&
    guide.id !== 'pet-friendly-plants' &&
    !ignoresEdibility([getGuideLead(guide.id, garden)], context) &&
    (isAboutManyPlants || question.freeIndexes.length > 0)
  )
    return { facts: [getGuideLead(guide.id, garden)], guideIds: [guide.id] };
  return isUrgent || countFreeWords(question) <= 1
    ? createPlantChoices(candidates, context)
    : { facts: [] };
}

/** Cats, dogs and people get their toxicity only if the question names them too. */
function describeOtherAnimal({ question, garden }: QuestionContext): Reply {
  const groups = listToxicityGroups(question).filter((group) => question.concepts.has(group));
  const facts = question.subjects.flatMap((subject) =>
    describeSubject(subject, describeToxicity(subject, groups, garden), garden),
  );
  return {
    facts: [createFormatters(garden).translate('otherAnimalToxicity'), ...facts],
    subjects: question.subjects,
  };
}

function isAboutToadstools({ freeIndexes, guideMatches }: Question): boolean {
  const phrases = guideMatches.find(({ guide }) => guide.id === 'toadstools')?.phrases ?? [];
  return phrases.some(({ wordIndexes }) =>
    wordIndexes.some((index) => freeIndexes.includes(index)),
  );
}

/** "My cat" does not make the plants the gardener's own. */
function isAboutOwnPlants({ tags }: Question): boolean {
  const isHousehold = (index: number) =>
    HOUSEHOLD_CONCEPTS.some((concept) => tags[index]?.includes(concept));
  return tags.some(
    (wordTags, index) =>
      wordTags.includes('own') && !isHousehold(index - 1) && !isHousehold(index + 1),
  );
}

/** Worst first, then those whose toxicity is unknown. It calls no plant safe. */
function listToxicPlants(group: Group, garden: GardenSnapshot): string[] {
  const { translate, formatLabeled, formatNames, formatPlantName } = createFormatters(garden);
  const plants = garden.plants.map((plant) => {
    const sheet = findCareSheet(plant.speciesName);
    const level = sheet?.toxicity[group] ?? 'unknown';
    return {
      plant,
      level: level === 'toxic' ? (sheet?.toxicitySeverity[group] ?? 'serious') : level,
    };
  });
  const listLevel = (level: string, label: string, maxCount?: number) => {
    const names = plants
      .filter((item) => item.level === level)
      .map(({ plant }) => formatPlantName(plant));
    return names.length > 0 ? [`${formatLabeled(label, formatNames(names, maxCount))}.`] : [];
  };
  const toxicLines = TOXICITY_SEVERITIES.toReversed().flatMap((severity) =>
    listLevel(severity, translate(`severities.${severity}`), MAX_LISTED_TOXIC_PLANTS),
  );
  const heading = translate(toxicLines.length > 0 ? `toxicity.${group}.toxic` : 'noToxicPlants');
  return [
    [
      heading,
      ...toxicLines,
      ...listLevel('unknown', translate('unknownToxicity'), MAX_LISTED_TOXIC_PLANTS),
    ].join('\n'),
  ];
}
